import {type Control, useWatch} from 'react-hook-form';
import {useTranslation} from 'react-i18next';
import {receiptPrefixSchema} from '../../../domain/organization';
import {normalizeText} from '../../../domain/text';
import {ReceiptCard} from '../../components/ReceiptCard';
import {useNowMs} from '../../hooks/useClock';
import {useCurrentEvent} from '../../hooks/useEvents';
import {useOrganization} from '../../hooks/useOrganization';
import {useLanguage} from '../../hooks/useSession';
import {buildReceiptPreview} from '../../services/documents/receiptPreview';
import type {DesignInput, DesignOutput} from './designForm';

const SAMPLE_AMOUNT_PAISE = 50_100;

function normalizeOptionalText(text: string | null | undefined): string | null {
  return normalizeText(text ?? '') || null;
}

/** A sample of the next receipt, with the values that are in the form now. */
export function DesignPreview({control}: {control: Control<DesignInput, unknown, DesignOutput>}): React.JSX.Element {
  const {t} = useTranslation();
  const language = useLanguage();
  const nowMs = useNowMs();
  const eventName = useCurrentEvent()?.name ?? null;
  const {organization, member} = useOrganization();
  const [logoPath, prefixText, design] = useWatch({control, name: ['logoPath', 'receiptPrefix', 'receiptDesign']});

  const prefix = receiptPrefixSchema.safeParse(prefixText).data ?? organization.receiptPrefix;
  const receiptDesign = {
    ...design,
    title: normalizeOptionalText(design.title),
    invocation: normalizeOptionalText(design.invocation),
    footerNote: normalizeOptionalText(design.footerNote),
  };
  const receipt = buildReceiptPreview({...organization, logoPath, receiptDesign}, eventName, {
    donorName: t('receiptBook.design.sampleDonor'),
    donorAddress: null,
    amountPaise: SAMPLE_AMOUNT_PAISE,
    purpose: organization.purposes[0] ?? t('receiptBook.design.samplePurpose'),
    mode: 'cash',
    reference: null,
    collectorName: member.name,
    issuedAt: nowMs,
  });
  return <ReceiptCard receipt={{...receipt, number: `${prefix}-${organization.nextReceiptNo}`}} language={language} />;
}
