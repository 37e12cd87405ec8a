import { KOREAN_OFFSET_MS } from '#rules';

export function koreanClock(time) {
  const clock = new Date(new Date(time).getTime() + KOREAN_OFFSET_MS);
  return `${clock.toISOString().slice(0, 16).replace('T', ' ')} KST`;
}
