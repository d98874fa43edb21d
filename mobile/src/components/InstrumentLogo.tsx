import { Image } from 'expo-image';
import { useState, type ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import { resolveApiUrl } from '@/api/apiClient';
import { colors, sizes } from '@/theme/tokens';

import { Monogram } from './Monogram';

type InstrumentLogoProps = {
  symbol: string;
  /** A path on the API. The monogram shows without one, and until the image has loaded. */
  logoUrl?: string | null;
  size?: number;
};

export function InstrumentLogo({
  symbol,
  logoUrl,
  size = sizes.logo,
}: InstrumentLogoProps): ReactElement {
  const [loadedUrl, setLoadedUrl] = useState<string>();
  return (
    <Monogram letters={symbol.slice(0, 2)} colorSeed={symbol} size={size} radius={size * 0.3}>
      {logoUrl ? (
        <Image
          source={resolveApiUrl(logoUrl)}
          recyclingKey={logoUrl}
          contentFit="contain"
          style={[StyleSheet.absoluteFill, loadedUrl === logoUrl && styles.loaded]}
          onLoad={() => setLoadedUrl(logoUrl)}
        />
      ) : null}
    </Monogram>
  );
}

const styles = StyleSheet.create({
  loaded: { backgroundColor: colors.text },
});
