import AppErrorBoundary from './src/components/ui/AppErrorBoundary';
import AppProviders from './src/context/AppProviders';
import RootNavigator from './src/navigation/RootNavigator';

export default function App({ services }) {
  return (
    <AppProviders services={services}>
      <AppErrorBoundary>
        <RootNavigator />
      </AppErrorBoundary>
    </AppProviders>
  );
}
