import type { ReactNode } from 'react';
import { View } from 'react-native';
import { Button } from './Button';
import { Typography } from './Typography';

interface SectionHeadingProps {
  title: string;
  link?: { label: string; path: string };
}

export function SectionHeading({ title, link }: SectionHeadingProps): ReactNode {
  return (
    <View className="min-h-11 flex-row items-center justify-between">
      <Typography role="heading" variant="heading" className="shrink">
        {title}
      </Typography>
      {link && (
        <Button label={link.label} variant="text" isCompact href={link.path} className="-mr-3" />
      )}
    </View>
  );
}
