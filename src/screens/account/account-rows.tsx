import { useNavigation } from '@react-navigation/native';
import User from 'lucide-react-native/icons/user';
import { ListRow } from '../../ui/list-row';
import { useLocalization } from '../shared/use-localization';
import { describeBackup } from './descriptions';
import { SubscriptionRows } from './subscription-rows';
import { useBackupStatus } from './use-account-data';

export function AccountRows() {
  const localization = useLocalization();
  const { account } = localization.messages;
  const navigation = useNavigation();
  const backupStatus = useBackupStatus();

  return (
    <>
      {backupStatus ? (
        <ListRow
          icon={User}
          title={account.accountAndBackup}
          subtitle={describeBackup(backupStatus, localization)}
          onPress={() => navigation.navigate('Account')}
        />
      ) : (
        <ListRow
          icon={User}
          title={account.signIn.title}
          subtitle={account.signIn.benefit}
          onPress={() => navigation.navigate('SignIn')}
        />
      )}
      <SubscriptionRows />
    </>
  );
}
