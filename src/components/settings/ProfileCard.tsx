import { useState, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { useAccount } from '../../context/session';
import { useUpdateProfile } from '../../hooks/settings/useProfile';
import { colors, spacing } from '../../theme';
import { profileSchema } from '../../utils/people/accountSchemas';
import { roleStyles } from '../../utils/people/roles';
import { ContactFields } from '../people/AccountFields';
import { AppText, Avatar, Card, FormSheet, Icon, StatusPill } from '../ui';

export function ProfileCard(): ReactElement {
  const { user } = useAccount();
  const updateProfile = useUpdateProfile();
  const [isEditing, setIsEditing] = useState(false);
  return (
    <>
      <Card
        label={`${user.name}, edit profile`}
        onPress={() => setIsEditing(true)}
        style={styles.card}
      >
        <Avatar name={user.name} size={56} />
        <View style={styles.text}>
          <AppText variant="section" numberOfLines={2}>
            {user.name}
          </AppText>
          <AppText variant="caption" color="muted">
            {[user.username, user.phone].filter(Boolean).join('\n')}
          </AppText>
          <StatusPill {...roleStyles[user.role]} style={styles.role} />
        </View>
        <Icon name="chevron-forward" size={18} color={colors.faint} />
      </Card>
      <FormSheet
        isVisible={isEditing}
        title="Your profile"
        submitLabel="Save profile"
        successMessage="Profile saved"
        initialValues={{ name: user.name, phone: user.phone ?? '' }}
        validationSchema={profileSchema}
        onSubmit={(changes) => updateProfile(changes)}
        onClose={() => setIsEditing(false)}
      >
        <ContactFields />
      </FormSheet>
    </>
  );
}

const styles = StyleSheet.create({
  card: { flexDirection: 'row', alignItems: 'center', gap: spacing.lg },
  text: { flex: 1 },
  role: { marginTop: spacing.sm },
});
