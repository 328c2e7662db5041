import { toLocalDate } from '@/shared/utils/time';

export const squadHandlers = {
  getSquad: ({ records }) => ({ localDate: toLocalDate(new Date()), items: records.squad }),
};
