import type { University } from '@grade/domain/records/select';
import { useNavigation } from '@react-navigation/native';
import Copy from 'lucide-react-native/icons/copy';
import Send from 'lucide-react-native/icons/send';
import Target from 'lucide-react-native/icons/target';
import Trash from 'lucide-react-native/icons/trash';
import { type ReactElement, useState } from 'react';
import { View } from 'react-native';
import { useTranslation } from '../../i18n/use-translation';
import { Dialog } from '../../ui/dialog';
import { TextRow } from '../../ui/row';
import { universityTitle } from '../../ui/standing';
import { SendTable } from './sharing/send-table';
import { useDeleteUniversity } from './use-delete-university';

interface UniversityMenuProps {
  readonly university: University;
  readonly onClose: () => void;
}

export function UniversityMenu({ university, onClose }: UniversityMenuProps): ReactElement {
  const { t } = useTranslation(['universities', 'common']);
  const navigation = useNavigation();
  const deleteUniversity = useDeleteUniversity();
  const [sending, setSending] = useState(false);
  const closeAnd = (act: () => unknown) => (): void => {
    onClose();
    act();
  };

  return (
    <Dialog title={universityTitle(university.data)} onClose={onClose}>
      {sending ? (
        <SendTable university={university} />
      ) : (
        <View>
          <TextRow
            icon={Target}
            title={t('simulate')}
            onPress={closeAnd(() => navigation.navigate('Simulation', { universityId: university.id }))}
          />
          <TextRow
            icon={Copy}
            title={t('duplicate')}
            onPress={closeAnd(() => navigation.navigate('UniversityEditor', { from: university.id }))}
          />
          <TextRow icon={Send} title={t('shareTable')} onPress={() => setSending(true)} />
          <TextRow
            icon={Trash}
            tone="danger"
            title={t('common:delete')}
            onPress={closeAnd(() => deleteUniversity(university))}
          />
        </View>
      )}
    </Dialog>
  );
}
