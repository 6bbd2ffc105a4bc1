import { ScreenHeader } from '@/components/ScreenHeader';
import { ScrollScreen } from '@/components/ScrollScreen';

import { DailyNeedCard } from '../components/DailyNeedCard';
import { MemberCounterList } from '../components/MemberCounterList';
import { MemberList } from '../components/MemberList';

export function SquadScreen() {
  return (
    <ScrollScreen header={<ScreenHeader title="Squad" />}>
      <DailyNeedCard />
      <MemberCounterList />
      <MemberList />
    </ScrollScreen>
  );
}
