import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { Card } from '@/components/ui/Card';
import { RADIO_ROW_INSET, RadioRow } from '@/components/ui/RadioRow';
import type { ExportFormat } from '@/domain/export/exportFormat';

const FORMAT_OPTIONS = [
  { format: 'csv', icon: 'file-delimited-outline' },
  { format: 'zip', icon: 'folder-zip-outline' },
  { format: 'report', icon: 'file-chart-outline' },
] as const;

interface FormatOptionsProps {
  value: ExportFormat;
  onChange: (format: ExportFormat) => void;
}

export function FormatOptions({ value, onChange }: FormatOptionsProps): ReactNode {
  const { t } = useTranslation();
  return (
    <Card separatorInset={RADIO_ROW_INSET}>
      {FORMAT_OPTIONS.map(({ format, icon }) => (
        <RadioRow
          key={format}
          icon={icon}
          label={t(`exportSheet.${format}`)}
          description={t(`exportSheet.${format}Description`)}
          isSelected={format === value}
          onPress={() => onChange(format)}
        />
      ))}
    </Card>
  );
}
