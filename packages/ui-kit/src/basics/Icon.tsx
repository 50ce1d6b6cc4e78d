import MaterialCommunityIcons from '@expo/vector-icons/MaterialCommunityIcons';
import { useFonts } from 'expo-font';
import { createContext, use, type ComponentProps, type ReactNode } from 'react';

import { Box, Words } from '../elements';
import { sharedStyle } from '../theme/sharedStyle';
import type { Tone } from '../theme/themes';
import { useTheme } from '../theme/useTheme';

export type IconName = ComponentProps<typeof MaterialCommunityIcons>['name'];

interface IconProps {
  name: IconName;
  size?: number;
  tone?: Tone;
  color?: string;
}

const FontLoadedContext = createContext(false);

/** Loads the icons' font, once for all of them. */
export function IconFontProvider({ children }: { children: ReactNode }): ReactNode {
  const [loaded] = useFonts(MaterialCommunityIcons.font);
  return <FontLoadedContext value={loaded}>{children}</FontLoadedContext>;
}

/** A Material Community icon. Screen readers skip it, so its meaning must also be in words. */
export function Icon({ name, size = 24, tone = 'primary', color }: IconProps): ReactNode {
  const { tones } = useTheme();
  const loaded = use(FontLoadedContext);
  const style = sharedStyle({
    width: size,
    height: size,
    fontSize: size,
    fontFamily: loaded ? MaterialCommunityIcons.getFontFamily() : undefined,
    color: color ?? tones[tone].color,
    userSelect: 'none',
  });
  return (
    <Words aria-hidden allowFontScaling={false} style={style}>
      {loaded && String.fromCodePoint(Number(MaterialCommunityIcons.glyphMap[name]))}
    </Words>
  );
}

/** An icon on a solid disc, as at the start of a row. */
export function RoundIcon({ name, size = 36, tone = 'accent' }: Omit<IconProps, 'color'>): ReactNode {
  const { tones, colors } = useTheme();
  const { mark, onColor } = tones[tone];
  return (
    <Box
      style={sharedStyle({
        width: size,
        height: size,
        borderRadius: size / 2,
        backgroundColor: mark,
        alignItems: 'center',
        justifyContent: 'center',
      })}
    >
      <Icon name={name} size={Math.round(size * 0.56)} color={tone === 'accent' ? colors.white : onColor} />
    </Box>
  );
}
