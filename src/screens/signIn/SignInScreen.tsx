import { observer } from 'mobx-react-lite';
import { useEffect, useMemo } from 'react';
import { StyleSheet, View } from 'react-native';

import { formatAddress } from '../../domain/connection/address';
import { SESSION_END_MESSAGES } from '../../domain/connection/sessionEnd';
import { Banner } from '../../ui/Banner';
import { Screen } from '../../ui/Screen';
import { Text } from '../../ui/Text';
import { SPACING } from '../../ui/theme';
import type { SignedOutScreenProps } from '../routes';
import { LoadStatus } from '../shared/loading/LoadStatus';
import { useAppStores } from '../shared/storeContexts';
import { SignInForm } from './SignInForm';

export const SignInScreen = observer(function SignInScreen({
  route,
}: SignedOutScreenProps<'SignIn'>) {
  const { controller, userName, reason, hasUnconfirmedWrite } = route.params;
  const { authenticationStore } = useAppStores();
  const infoResource = useMemo(
    () => authenticationStore.createInfoResource(controller),
    [authenticationStore, controller],
  );
  useEffect(() => {
    void infoResource.loadValue();
  }, [infoResource]);

  const { value: info, error } = infoResource;
  return (
    <Screen>
      <View style={styles.titles}>
        <Text role="heading" variant="title">
          {controller.name}
        </Text>
        <Text variant="detail" color="secondaryText">
          {formatAddress(controller)}
        </Text>
      </View>
      {reason && <Banner severity="warning" {...SESSION_END_MESSAGES[reason]} />}
      {hasUnconfirmedWrite && (
        <Banner
          severity="critical"
          title="Your last change was not confirmed"
          detail="Sign in and check it."
        />
      )}
      <LoadStatus
        isIncomplete={info === null}
        error={error}
        onRetry={() => void infoResource.loadValue()}
      />
      {info && (
        <SignInForm controller={controller} userNames={info.userNames} initialUserName={userName} />
      )}
    </Screen>
  );
});

const styles = StyleSheet.create({
  titles: { paddingHorizontal: SPACING.tiny },
});
