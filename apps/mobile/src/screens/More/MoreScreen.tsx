import { ListRow, SectionHeader } from '@direct-sales/ui-kit';
import { CommonActions } from '@react-navigation/native';
import { Fragment, type ReactElement } from 'react';
import { Screen } from '../../components';
import type { TabProps } from '../../navigation/types';
import { useUser } from '../../store';
import { MENU } from './menu';

export function MoreScreen({ navigation }: TabProps<'More'>): ReactElement {
  const { displayName } = useUser();
  return (
    <Screen
      title="More"
      subtitle={displayName}
      actions={[{ icon: 'cog-outline', label: 'Open settings', onPress: () => navigation.navigate('Settings') }]}
      body="scroll"
    >
      {Object.entries(MENU).map(([section, items]) => (
        <Fragment key={section}>
          <SectionHeader title={section} />
          {items.map(({ screen, ...row }) => (
            <ListRow
              key={screen}
              {...row}
              chevron
              onPress={() => navigation.dispatch(CommonActions.navigate(screen))}
            />
          ))}
        </Fragment>
      ))}
    </Screen>
  );
}
