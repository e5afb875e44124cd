import { useColors } from '@presentation/theme/use-colors';
import { useState, type ReactNode, type Ref } from 'react';
import { ScrollView, type ScrollViewProps } from 'react-native';

const DIVIDER_WIDTH = 1;

interface ScrollAreaProps extends Pick<ScrollViewProps, 'children' | 'contentContainerStyle' | 'onLayout'> {
  readonly isAboveFooter: boolean;
  readonly ref?: Ref<ScrollView>;
}

/** The scrolling content of a page or a sheet. A divider shows that the content continues behind the footer. */
export function ScrollArea({ isAboveFooter, onLayout, ...props }: ScrollAreaProps): ReactNode {
  const colors = useColors();
  const [viewportHeight, setViewportHeight] = useState(Infinity);
  const [contentHeight, setContentHeight] = useState(0);
  const dividerColor = contentHeight > viewportHeight ? colors.divider : 'transparent';
  return (
    <ScrollView
      {...props}
      keyboardShouldPersistTaps="handled"
      onLayout={(event) => {
        setViewportHeight(event.nativeEvent.layout.height);
        onLayout?.(event);
      }}
      onContentSizeChange={(_width, height) => setContentHeight(height)}
      style={isAboveFooter && { borderBottomWidth: DIVIDER_WIDTH, borderBottomColor: dividerColor }}
    />
  );
}
