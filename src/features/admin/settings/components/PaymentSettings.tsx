import { ListGroup, Section } from '@/components/common';
import type { LocationSettings } from '@/services/api';
import { joinDetails } from '@/utils/text';

import { useRegionLabel } from '../hooks/useRegionLabel';

import { CurrencySheet } from './RegionSheets';
import { EditableSettingRow, SettingValueRow } from './SettingValueRow';
import { TaxRateSheet } from './TaxRateSheet';
import { TipsSheet } from './TipsSheet';

export function PaymentSettings({ settings }: { settings: LocationSettings }) {
  const currency = useRegionLabel('currencies', settings.currency);
  const rowProps = { settings, tone: 'success' } as const;
  return (
    <Section title="Payments">
      <ListGroup>
        {settings.currencyFixed ? (
          <SettingValueRow
            icon="lock-closed"
            title="Currency"
            tone="neutral"
            value={joinDetails(currency, settings.currencyFixedReason)}
          />
        ) : (
          <EditableSettingRow
            icon="cash"
            sheet={CurrencySheet}
            title="Currency"
            value={currency}
            {...rowProps}
          />
        )}
        <EditableSettingRow
          icon="receipt"
          sheet={TaxRateSheet}
          title="Tax rate"
          value={`${Number(settings.taxRate)}%`}
          {...rowProps}
        />
        <EditableSettingRow
          icon="heart"
          sheet={TipsSheet}
          title="Tips"
          value={settings.tipsEnabled ? 'Offered at check-out' : 'Not offered'}
          {...rowProps}
        />
      </ListGroup>
    </Section>
  );
}
