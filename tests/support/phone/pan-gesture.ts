import { act, type within } from '@testing-library/react-native';

type Element = Parameters<typeof within>[0];

function findPanHandlers(element: Element | null): Element['props'] {
  if (!element) throw new Error('element has no ancestor with the handlers of a PanResponder');
  return element.props.onMoveShouldSetResponderCapture ? element.props : findPanHandlers(element.parent);
}

/** Starts a horizontal drag on `element`. Testing Library has no such gesture, so this calls the responder's handlers. */
export function startDrag(element: Element) {
  const handlers = findPanHandlers(element);
  let currentPageX = 0;
  let currentTimeStamp = 0;

  function sendEvent(handlerName: string, distanceX: number) {
    const previousPageX = currentPageX;
    currentPageX += distanceX;
    currentTimeStamp += 100;
    const touch = {
      touchActive: true,
      currentTimeStamp,
      currentPageX,
      previousPageX,
      currentPageY: 0,
      previousPageY: 0,
    };
    const touchHistory = {
      touchBank: [touch],
      numberActiveTouches: 1,
      indexOfSingleActiveTouch: 0,
      mostRecentTimeStamp: currentTimeStamp,
    };
    act(() => void handlers[handlerName]({ nativeEvent: {}, touchHistory }));
  }

  sendEvent('onResponderGrant', 0);
  return {
    moveBy: (distanceX: number) => sendEvent('onResponderMove', distanceX),
    release: () => sendEvent('onResponderRelease', 0),
  };
}
