import type { Plan } from '../types';

const PLAN_LABELS: Record<Plan['period'], { name: string; interval: string }> = {
  monthly: { name: 'Monthly', interval: 'every month' },
  quarterly: { name: 'Three-month', interval: 'every 3 months' },
  yearly: { name: 'Yearly', interval: 'every year' },
};

export function formatPlanPrice({ displayPrice, period }: Plan): string {
  return `${displayPrice} ${PLAN_LABELS[period].interval}`;
}

export function formatPlanName(period: Plan['period']): string {
  return `${PLAN_LABELS[period].name} plan`;
}
