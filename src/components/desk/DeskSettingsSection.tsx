import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';

import { MenuRow, RowGroup, SectionHeader } from '../ui';

export function DeskSettingsSection(): ReactElement {
  const navigation = useNavigation();
  return (
    <>
      <SectionHeader title="Service desk" />
      <RowGroup>
        <MenuRow
          icon="time"
          tone="teal"
          label="Opening hours"
          description="Tells customers when you are back"
          onPress={() => navigation.navigate('OpeningHours')}
        />
        <MenuRow
          icon="flash"
          tone="teal"
          label="Saved replies"
          description="Answers behind a /shortcut"
          onPress={() => navigation.navigate('SavedReplies')}
        />
        <MenuRow
          icon="people"
          tone="teal"
          label="Desk accounts"
          description="Add or deactivate colleagues"
          onPress={() => navigation.navigate('DeskAccounts')}
        />
        <MenuRow
          icon="pricetag"
          tone="teal"
          label="Prices"
          description="What a top-up costs, and how to pay"
          onPress={() => navigation.navigate('Prices')}
        />
      </RowGroup>
    </>
  );
}
