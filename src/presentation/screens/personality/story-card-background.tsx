import { CrossStitch } from '@presentation/components/personality/cross-stitch';
import type { PersonalityTheme } from '@presentation/components/personality/personality-themes';
import type { StitchGrid } from '@presentation/components/personality/stitch-motifs';
import { LinearGradient } from 'expo-linear-gradient';
import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { CARD_SIZE_PX, toPoints } from './story-card-layout';

const MOTIF_REPEAT_COUNT = 6;
/** As wide as one motif with its margins. */
const HEM_ROW = 'o.o.o.o.o.o.o.o.o.';

/** A gradient between two embroidered borders, like a Bulgarian tablecloth. */
export function StoryCardBackground({ theme }: { readonly theme: PersonalityTheme }): ReactNode {
  const border = (
    <CrossStitch
      grid={buildBorderGrid(theme.motif)}
      highlightColor={theme.highlight}
      width={toPoints(CARD_SIZE_PX.width)}
    />
  );
  return (
    <LinearGradient
      colors={[theme.background, theme.shade]}
      locations={[0.2, 1]}
      style={[StyleSheet.absoluteFill, styles.background]}
    >
      {border}
      {border}
    </LinearGradient>
  );
}

function buildBorderGrid(motif: StitchGrid): StitchGrid {
  const tile = [HEM_ROW, '', ...motif.map((row) => `...${row}..`), '', HEM_ROW];
  // Repeating the first column at the end makes the border symmetrical.
  return tile.map((row) => row.repeat(MOTIF_REPEAT_COUNT) + row.charAt(0));
}

const styles = StyleSheet.create({ background: { justifyContent: 'space-between', paddingVertical: toPoints(40) } });
