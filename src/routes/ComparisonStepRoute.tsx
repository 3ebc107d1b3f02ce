import type { NativeStackScreenProps } from '@react-navigation/native-stack';
import type { ReactElement } from 'react';
import { PayloadOptionsPage } from '../pages/comparison/PayloadOptionsPage';
import { SideRootsPage } from '../pages/comparison/SideRootsPage';
import type { StackParams } from './stackRoutes';

export function ComparisonStepRoute({
  route,
}: NativeStackScreenProps<StackParams, 'ComparisonStep'>): ReactElement {
  const { step } = route.params;
  return step === 'payloads' ? <PayloadOptionsPage /> : <SideRootsPage side={step} />;
}
