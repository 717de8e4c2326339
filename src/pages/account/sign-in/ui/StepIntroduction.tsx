import type { ReactElement, ReactNode } from 'react';
import { View } from 'react-native';

import { IconCircle, Text, type IconName } from '@/shared/ui';

interface StepIntroductionProps {
  icon: IconName;
  title: string;
  children: ReactNode;
}

export function StepIntroduction({ icon, title, children }: StepIntroductionProps): ReactElement {
  return (
    <View className="gap-3 pb-2 pt-3">
      <IconCircle name={icon} size={64} />
      <Text role="heading" variant="display">
        {title}
      </Text>
      <Text color="text-secondary">{children}</Text>
    </View>
  );
}
