import type {TFunction} from 'i18next';

const COLORS = {
  draft: 'inkSoft',
  scheduled: 'accent',
  published: 'ok',
  cancelled: 'danger',
} as const;
type PublicationState = keyof typeof COLORS;

export function getPublicationBadge<State extends PublicationState>(
  t: TFunction,
  value: State,
) {
  return {
    value,
    color: COLORS[value],
    label: t(`editor.states.${value as PublicationState}`),
  };
}
