import LiveUpdatesProvider from '../../context/LiveUpdatesProvider';
import { useSessionStore } from '../../stores/session.store';
import AuthNavigator from './AuthNavigator';
import LockGuard from './LockGuard';
import MainNavigator from './MainNavigator';

export default function RootNavigator() {
  const token = useSessionStore((state) => state.token);
  if (!token) return <AuthNavigator />;
  return (
    <LockGuard>
      <LiveUpdatesProvider token={token}>
        <MainNavigator />
      </LiveUpdatesProvider>
    </LockGuard>
  );
}
