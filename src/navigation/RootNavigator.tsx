import { observer } from 'mobx-react-lite';

import { SessionStoresContext, useAppStores } from '../screens/shared/storeContexts';
import { SessionNavigator } from './SessionNavigator';
import { SignedOutNavigator } from './SignedOutNavigator';

export const RootNavigator = observer(function RootNavigator() {
  const { sessionStores, signInPrompt } = useAppStores().authenticationStore;
  if (sessionStores === null) {
    return <SignedOutNavigator signInPrompt={signInPrompt} />;
  }
  return (
    <SessionStoresContext value={sessionStores}>
      <SessionNavigator />
    </SessionStoresContext>
  );
});
