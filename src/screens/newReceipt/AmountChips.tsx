import {Keyboard} from 'react-native';
import {formatAmountInput, formatRupees, parseAmountPaise} from '../../../domain/money';
import {Chip, ChipRow} from '../../components/ui';
import {useDonor} from '../../hooks/useDonors';

const USUAL_AMOUNTS_PAISE = [10_100, 25_100, 50_100, 100_100, 210_000];

interface AmountChipsProps {
  donorId: string | null;
  value: string;
  onChange(text: string): void;
}

/** Offers the usual amounts, after the donor's last amount if that is not one of them. */
export function AmountChips({donorId, value, onChange}: AmountChipsProps): React.JSX.Element {
  const lastAmountPaise = useDonor(donorId)?.lastReceipt?.amountPaise;
  const amountsPaise =
    lastAmountPaise === undefined || USUAL_AMOUNTS_PAISE.includes(lastAmountPaise)
      ? USUAL_AMOUNTS_PAISE
      : [lastAmountPaise, ...USUAL_AMOUNTS_PAISE];
  const selectedPaise = parseAmountPaise(value);

  function selectAmount(amountPaise: number): void {
    // The keyboard covers the purpose and the payment mode.
    Keyboard.dismiss();
    onChange(formatAmountInput(amountPaise));
  }

  return (
    <ChipRow>
      {amountsPaise.map(amountPaise => (
        <Chip
          key={amountPaise}
          label={formatRupees(amountPaise)}
          isSelected={amountPaise === selectedPaise}
          onPress={() => selectAmount(amountPaise)}
        />
      ))}
    </ChipRow>
  );
}
