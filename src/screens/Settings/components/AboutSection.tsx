import { useNavigation } from '@react-navigation/native';
import { ListGroup } from '../../../components/lists/ListGroup';
import { ListRow } from '../../../components/lists/ListRow';
import { useAppStores } from '../../../hooks/useAppStores';
import type { JSX } from 'react';

export function AboutSection(): JSX.Element {
  const navigation = useNavigation();
  const { appInfo } = useAppStores();
  return (
    <ListGroup title="About">
      <ListRow
        icon="shield-lock-outline"
        title="Privacy"
        onPress={() => navigation.navigate('Legal', { document: 'privacy' })}
      />
      <ListRow
        icon="file-document-outline"
        title="Terms"
        onPress={() => navigation.navigate('Legal', { document: 'terms' })}
      />
      <ListRow
        icon="code-tags"
        title="Open-source licenses"
        onPress={() => navigation.navigate('Licenses')}
      />
      <ListRow icon="tag-outline" title="Version" value={appInfo.version} />
    </ListGroup>
  );
}
