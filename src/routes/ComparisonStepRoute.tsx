import type { NativeStackScreenProps } from '@react-navigation/native-stack';
import type { ReactElement } from 'react';
import { PayloadOptionsPage } from '../pages/comparison/PayloadOptionsPage';
import { SideRootsPage } from '../pages/comparison/SideRootsPage';
import { TrafficPage } from '../pages/comparison/TrafficPage';
import type { StackParams } from './stackRoutes';

export function ComparisonStepRoute({
  route,
}: NativeStackScreenProps<StackParams, 'ComparisonStep'>): ReactElement {
  const { step } = route.params;
  if (step === 'traffic') {
    return <TrafficPage />;
  }
  return step === 'payloads' ? <PayloadOptionsPage /> : <SideRootsPage side={step} />;
}
