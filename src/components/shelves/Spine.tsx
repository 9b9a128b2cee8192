import { LinearGradient } from 'expo-linear-gradient';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { COVER_FOIL_COLOR } from '@/themes/placeholderCover';

const SHADING_COLORS = ['#00000047', '#ffffff1f', '#ffffff05', '#00000052'] as const;
const SHADING_LOCATIONS = [0, 0.24, 0.6, 1] as const;

function FoilBand(): ReactNode {
  return (
    <View
      className="h-1 self-stretch border-y opacity-70"
      style={{ borderColor: COVER_FOIL_COLOR }}
    />
  );
}

interface SpineProps {
  width: number;
  height: number;
  /** A colour value, not a token name. */
  color: string;
  /** Centred between the foil bands. */
  children: ReactNode;
}

/** The decorative spine of a cloth binding. */
export function Spine({ width, height, color, children }: SpineProps): ReactNode {
  return (
    <View
      aria-hidden
      className="overflow-hidden rounded-t-[3px] py-2"
      style={{ width, height, backgroundColor: color }}
    >
      <LinearGradient
        colors={SHADING_COLORS}
        locations={SHADING_LOCATIONS}
        start={{ x: 0, y: 0 }}
        end={{ x: 1, y: 0 }}
        style={StyleSheet.absoluteFill}
      />
      <FoilBand />
      <View className="flex-1 items-center justify-center">{children}</View>
      <FoilBand />
    </View>
  );
}
