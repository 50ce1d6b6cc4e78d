import { RoundIcon, useTheme } from '@direct-sales/ui-kit';
import { Image } from 'expo-image';
import { useState, type ReactElement } from 'react';
import { useServerUrl } from '../../store';

interface Props {
  /** `imageUrl` may be relative to the server. */
  product: { imageUrl: string | null; source?: string };
  size?: number;
}

/** A product's picture, or a round icon where it has none. Its name stands beside it, so screen readers skip it. */
export function ProductPicture({ product: { imageUrl, source }, size = 40 }: Props): ReactElement {
  const { colors, radius } = useTheme();
  const serverUrl = useServerUrl();
  const [brokenUrl, setBrokenUrl] = useState<string>();

  if (!imageUrl || imageUrl === brokenUrl) {
    return <RoundIcon name={source === 'bundle' ? 'gift-outline' : 'tag-outline'} size={size} />;
  }
  return (
    <Image
      source={imageUrl.startsWith('/') ? serverUrl + imageUrl : imageUrl}
      recyclingKey={imageUrl}
      accessibilityLabel=""
      onError={() => setBrokenUrl(imageUrl)}
      style={{ width: size, height: size, borderRadius: radius.card, backgroundColor: colors.band }}
    />
  );
}
