import type { ReactNode } from 'react';
import { SCENES, type SceneName } from '@/domain/illustrations/scenes';
import { IllustrationImage } from './IllustrationImage';

export function Scene({ name, width }: { name: SceneName; width: number }): ReactNode {
  return <IllustrationImage illustration={SCENES[name]} width={width} />;
}
