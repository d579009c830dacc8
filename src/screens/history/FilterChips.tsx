import {Fragment, useState} from 'react';
import {useTranslation} from 'react-i18next';
import {PAYMENT_MODES, receiptSchema} from '../../../domain/receipt';
import type {ReceiptFilter, ReceiptPeriod} from '../../../domain/receiptFilter';
import {PeriodSheet} from '../../components/PeriodSheet';
import {Chip, ChipRow} from '../../components/ui';
import {useMembersQuery} from '../../hooks/useMembers';
import {useOrganization} from '../../hooks/useOrganization';
import {usePeriodLabel} from '../../hooks/usePeriodLabel';
import {useReceiptPurposes} from '../../hooks/useReceiptPurposes';
import {FilterChip, type FilterValueProps} from './FilterChip';

const CHIP_FIELDS = ['collectorUid', 'mode', 'purpose', 'status'] as const;

interface FilterChipsProps {
  filter: ReceiptFilter;
  /** Receives only the field that changed. */
  onChange(fields: ReceiptFilter): void;
}

function PeriodChip({value, onChange}: FilterValueProps<ReceiptPeriod>): React.JSX.Element {
  const [isOpen, setIsOpen] = useState(false);
  return (
    <>
      <Chip hasMenu label={usePeriodLabel(value)} isSelected={value !== undefined} onPress={() => setIsOpen(true)} />
      <PeriodSheet
        isOpen={isOpen}
        period={value}
        onSelect={onChange}
        onClear={() => onChange(undefined)}
        onClose={() => setIsOpen(false)}
      />
    </>
  );
}

function CollectorChip(props: FilterValueProps<string>): React.JSX.Element {
  const {t} = useTranslation();
  const options = (useMembersQuery().data ?? [])
    .map(({uid, name, status}) => ({
      value: uid,
      label: name,
      description: status === 'removed' ? t('history.filters.removedMember') : undefined,
    }))
    .sort((first, second) => first.label.localeCompare(second.label));
  return <FilterChip title={t('history.filters.collector')} options={options} {...props} />;
}

function PurposeChip({value, onChange}: FilterValueProps<string>): React.JSX.Element {
  const {t} = useTranslation();
  const {purposes: listedPurposes} = useOrganization().organization;
  const {purposes: usedPurposes, fetchPurposes} = useReceiptPurposes();
  const purposes = new Set([...listedPurposes, ...usedPurposes, ...(value ? [value] : [])]);
  const options = [...purposes].map(purpose => ({value: purpose, label: purpose}));
  return (
    <FilterChip
      title={t('history.filters.purpose')}
      options={options}
      value={value}
      onChange={onChange}
      onOpen={fetchPurposes}
    />
  );
}

export function FilterChips({filter, onChange}: FilterChipsProps): React.JSX.Element {
  const {t} = useTranslation();
  const {isOwner} = useOrganization();
  // The filters that the screen opens with come first, so that none of them starts beyond the screen's edge.
  const [fields] = useState(() => [
    ...CHIP_FIELDS.filter(field => filter[field]),
    ...CHIP_FIELDS.filter(field => !filter[field]),
  ]);

  const chips = {
    collectorUid: isOwner && (
      <CollectorChip value={filter.collectorUid} onChange={collectorUid => onChange({collectorUid})} />
    ),
    mode: (
      <FilterChip
        title={t('history.filters.mode')}
        options={PAYMENT_MODES.map(value => ({value, label: t(`common.modes.${value}`)}))}
        value={filter.mode}
        onChange={mode => onChange({mode})}
      />
    ),
    purpose: <PurposeChip value={filter.purpose} onChange={purpose => onChange({purpose})} />,
    status: (
      <FilterChip
        title={t('history.filters.status')}
        options={receiptSchema.shape.status.options.map(value => ({value, label: t(`common.statuses.${value}`)}))}
        value={filter.status}
        onChange={status => onChange({status})}
      />
    ),
  };
  return (
    <ChipRow>
      <PeriodChip value={filter.period} onChange={period => onChange({period})} />
      {fields.map(field => (
        <Fragment key={field}>{chips[field]}</Fragment>
      ))}
    </ChipRow>
  );
}
