import ArrowDownIcon from 'lucide-react-native/icons/arrow-down';
import ArrowUpIcon from 'lucide-react-native/icons/arrow-up';
import Trash2Icon from 'lucide-react-native/icons/trash-2';
import UserPlusIcon from 'lucide-react-native/icons/user-plus';
import { useFieldArray } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import constraints from '../../../api/constraints.json';
import { ChoiceField } from '../../../components/form/ChoiceField';
import { NameField, PhoneField } from '../../../components/form/TextField';
import { Button, IconButton } from '../../../components/ui/Button';
import { Card, Section } from '../../../components/ui/Card';
import { translateOptions } from '../../../components/ui/Chip';
import { FACILITY_LIMITS } from '../schema';

export function CommitteeField({ control }) {
  const { t } = useTranslation();
  const { fields: entries, append, move, remove } = useFieldArray({ control, name: 'committee' });
  const roles = constraints.enums.CommitteeRole;
  return (
    <Section title={t('facilities.committee')}>
      {entries.map(({ id }, index) => (
        <Card key={id}>
          <ChoiceField
            control={control}
            name={`committee.${index}.role`}
            options={translateOptions(roles, 'facilities.roles')}
          />
          <NameField control={control} name={`committee.${index}.name`} label={t('profile.name')} />
          <PhoneField
            control={control}
            name={`committee.${index}.phone`}
            label={t('facilities.optionalPhone')}
          />
          <View className="flex-row justify-end gap-2">
            <IconButton
              tone="muted"
              label={t('facilities.moveUp')}
              icon={ArrowUpIcon}
              disabled={index === 0}
              onPress={() => move(index, index - 1)}
            />
            <IconButton
              tone="muted"
              label={t('facilities.moveDown')}
              icon={ArrowDownIcon}
              disabled={index === entries.length - 1}
              onPress={() => move(index, index + 1)}
            />
            <IconButton
              tone="error"
              label={t('common.delete')}
              icon={Trash2Icon}
              onPress={() => remove(index)}
            />
          </View>
        </Card>
      ))}
      {entries.length < FACILITY_LIMITS.committee.maxItems && (
        <Button
          tone="muted"
          icon={UserPlusIcon}
          label={t('facilities.addCommitteeMember')}
          onPress={() => append({ role: roles[entries.length] ?? 'member', name: '', phone: '' })}
        />
      )}
    </Section>
  );
}
