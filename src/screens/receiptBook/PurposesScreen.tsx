import {zodResolver} from '@hookform/resolvers/zod';
import ArrowUp from 'lucide-react-native/icons/arrow-up';
import Plus from 'lucide-react-native/icons/plus';
import Trash from 'lucide-react-native/icons/trash';
import {useFieldArray, useForm} from 'react-hook-form';
import {useTranslation} from 'react-i18next';
import {z} from 'zod';
import {shortTextSchema} from '../../../domain/fields';
import {MAX_PURPOSE_COUNT} from '../../../domain/limits';
import {isSameName} from '../../../domain/organization';
import {Banner, Button, FormTextField, IconButton, Text} from '../../components/ui';
import {useOrganization} from '../../hooks/useOrganization';
import {useSaveProfile} from '../../hooks/useReceiptBook';
import {colors} from '../../theme';
import {ProfileEditor} from './ProfileEditor';

const formSchema = z
  .object({rows: z.array(z.object({name: shortTextSchema}))})
  .superRefine(({rows}, context) => {
    rows.forEach(({name}, index) => {
      if (name !== '' && rows.slice(0, index).some(row => isSameName(row.name, name))) {
        context.addIssue({code: 'custom', path: ['rows', index, 'name'], message: 'receiptBook.purposes.duplicate'});
      }
    });
  })
  .transform(({rows}) => ({purposes: rows.map(({name}) => name).filter(name => name !== '')}));

export default function PurposesScreen(): React.JSX.Element {
  const {t} = useTranslation();
  const {purposes} = useOrganization().organization;
  const saveProfile = useSaveProfile();
  const form = useForm({resolver: zodResolver(formSchema), defaultValues: {rows: purposes.map(name => ({name}))}});
  const {fields: rows, append, remove, swap} = useFieldArray({control: form.control, name: 'rows'});

  return (
    <ProfileEditor
      title={t('receiptBook.purposes.title')}
      mutation={saveProfile}
      hasChanges={form.formState.isDirty}
      onSave={form.handleSubmit(fields => saveProfile.mutate(fields))}>
      <Text color={colors.label}>
        {t(rows.length === 0 ? 'receiptBook.purposes.empty' : 'receiptBook.purposes.intro')}
      </Text>
      {rows.map(({id}, index) => (
        <FormTextField
          key={id}
          form={form}
          name={`rows.${index}.name`}
          nextName={index + 1 < rows.length ? `rows.${index + 1}.name` : undefined}
          label={t('receiptBook.purposes.label', {number: index + 1})}
          trailing={
            <>
              <IconButton
                icon={ArrowUp}
                label={t('receiptBook.purposes.moveUp', {number: index + 1})}
                color={colors.secondaryText}
                isDisabled={index === 0}
                onPress={() => swap(index, index - 1)}
              />
              <IconButton
                icon={Trash}
                label={t('receiptBook.purposes.remove', {number: index + 1})}
                color={colors.secondaryText}
                onPress={() => remove(index)}
              />
            </>
          }
        />
      ))}
      {rows.length < MAX_PURPOSE_COUNT ? (
        <Button
          variant="secondary"
          icon={Plus}
          label={t('receiptBook.purposes.add')}
          onPress={() => append({name: ''})}
        />
      ) : (
        <Banner tone="neutral" message={t('receiptBook.purposes.limit', {limit: MAX_PURPOSE_COUNT})} />
      )}
    </ProfileEditor>
  );
}
