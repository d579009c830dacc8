import {type FieldPathByValue, type FieldValues, useController, type UseFormReturn} from 'react-hook-form';
import {useTranslation} from 'react-i18next';
import type {ImageKind} from '../../../domain/media';
import {ImageField} from '../../components/ImageField';
import {Banner} from '../../components/ui';
import {useMediaQuery} from '../../hooks/useMedia';
import {useStageImage} from '../../hooks/useReceiptBook';

interface MediaFieldProps<Input extends FieldValues, Output> {
  form: UseFormReturn<Input, unknown, Output>;
  name: FieldPathByValue<Input, string | null>;
  kind: ImageKind;
}

/** An ImageField whose form value is a media path. A picked image stays on the phone until the form is saved. */
export function MediaField<Input extends FieldValues, Output>({
  form,
  name,
  kind,
}: MediaFieldProps<Input, Output>): React.JSX.Element {
  const {t} = useTranslation();
  const {value: path, onChange} = useController({control: form.control, name}).field;
  const query = useMediaQuery(path);
  const stageImage = useStageImage(kind);
  const hasLoadFailed = query.isError || query.isPaused;
  return (
    <>
      <ImageField
        kind={kind}
        uri={path === null ? null : query.data}
        hasLoadFailed={hasLoadFailed}
        onPick={async base64 => onChange(await stageImage(base64))}
        onRemove={() => onChange(null)}
      />
      {hasLoadFailed && (
        <Banner message={t('receiptBook.images.loadError')} actionLabel={t('common.retry')} onPress={query.refetch} />
      )}
    </>
  );
}
