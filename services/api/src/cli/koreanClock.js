import { onKoreanClock } from '#rules';

export function koreanClock(time) {
  const clock = onKoreanClock(time);
  return `${clock.toISOString().slice(0, 16).replace('T', ' ')} KST`;
}
