import {
  Children,
  Fragment,
  isValidElement,
  type PropsWithChildren,
  type ReactElement,
  type ReactNode,
} from 'react';
import { View } from 'react-native';

import { triggerHaptic } from '@/shared/lib';

import { Touchable } from '../controls/Touchable';
import { useTheme } from '../theme/theme';

interface CardProps {
  children: ReactNode;
  className?: string;
  onPress?: () => void;
  /** When defined, a pressable card is a radio button, outlined while selected. */
  isSelected?: boolean;
  isPadded?: boolean;
  'aria-label'?: string;
}

export function Card({
  children,
  className = '',
  onPress,
  isSelected,
  isPadded = true,
  'aria-label': spokenLabel,
}: CardProps): ReactElement {
  const { colors, shadows } = useTheme();
  const cardClass = `rounded-card bg-surface ${isPadded ? 'p-4' : ''} ${className}`;
  const style = { boxShadow: isSelected ? `0px 0px 0px 2px ${colors.brand}` : shadows.card };

  function handlePress(): void {
    if (isSelected !== undefined) triggerHaptic('selection');
    onPress?.();
  }

  if (!onPress) {
    return (
      <View
        accessible={spokenLabel !== undefined}
        aria-label={spokenLabel}
        className={cardClass}
        style={style}
      >
        {children}
      </View>
    );
  }
  return (
    <Touchable
      feedback="scale"
      role={isSelected === undefined ? 'button' : 'radio'}
      aria-checked={isSelected}
      aria-label={spokenLabel}
      onPress={handlePress}
      className={cardClass}
      style={style}
    >
      {children}
    </Touchable>
  );
}

export function Divider(): ReactElement {
  return <View className="h-px bg-border" />;
}

/** A card of rows, with a divider between its direct children. */
export function ListCard({ children }: PropsWithChildren): ReactElement {
  const rows = Children.toArray(children).filter(isValidElement);
  return (
    <Card isPadded={false} className="overflow-hidden">
      {rows.map((row, index) => (
        <Fragment key={row.key}>
          {index > 0 && <Divider />}
          {row}
        </Fragment>
      ))}
    </Card>
  );
}
