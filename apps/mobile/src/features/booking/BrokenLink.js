import { BackHeader, ErrorState, Screen } from '../../ui';

export function BrokenLink() {
  return (
    <Screen scroll header={<BackHeader />}>
      <ErrorState error={{ code: 'not_found' }} />
    </Screen>
  );
}
