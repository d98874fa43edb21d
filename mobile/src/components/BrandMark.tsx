import { Image } from 'expo-image';
import type { ReactElement } from 'react';

import brandMarkImage from '../../assets/splash-icon.png';

type BrandMarkProps = { size: number };

export function BrandMark({ size }: BrandMarkProps): ReactElement {
  return <Image source={brandMarkImage} alt="" style={{ width: size, height: size }} />;
}
