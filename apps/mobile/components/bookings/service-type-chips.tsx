import { serviceTypeNames, serviceTypes, type ServiceType } from '@city-market/core/service-types';
import type { ReactNode } from 'react';
import { Chip, ChipRow } from '@/components/ui/chip';
import type { IconName } from '@/components/ui/icon';
import { useLanguage } from '@/stores/preferences';

export const serviceIcons: Record<ServiceType, IconName> = {
  salon: 'cut-outline',
  car_wash: 'car-sport-outline',
  cleaning: 'sparkles-outline',
  laundry: 'shirt-outline',
  repair: 'construct-outline',
  other: 'ellipsis-horizontal-circle-outline',
};

interface ServiceTypeChipsProps {
  value?: ServiceType;
  onChange: (type: ServiceType) => void;
  className?: string;
  /** Chips that come before the types. */
  children?: ReactNode;
}

export function ServiceTypeChips({
  value,
  onChange,
  className,
  children,
}: ServiceTypeChipsProps): ReactNode {
  const language = useLanguage();
  return (
    <ChipRow className={className}>
      {children}
      {serviceTypes.map((type) => (
        <Chip
          key={type}
          label={serviceTypeNames[type][language]}
          icon={serviceIcons[type]}
          selected={type === value}
          onPress={() => onChange(type)}
        />
      ))}
    </ChipRow>
  );
}
