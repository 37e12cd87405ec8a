import { invalidSetting } from '../../../importing/feeds/feedSettings.js';
import { isUrl } from '../../../importing/feeds/sources.js';

export function syncSettings(
  { sources, serviceKey, dailyCallBudget },
  earlier,
) {
  const [source] = sources;
  if (sources.length > 1 || !isUrl(source) || new URL(source).search)
    throw invalidSetting('sources', {
      en: 'The charger sync takes one URL, up to but not including /getChargerInfo, with no query.',
      ko: '충전기 동기화에는 /getChargerInfo 앞까지의 주소 하나만 입력하세요.',
    });
  const base = source.replace(/\/(getCharger(Info|Status))?$/, '');
  // A stored key is only ever sent to the address that it was given for.
  const isSame = earlier?.sources[0] === base;
  if (!serviceKey && !isSame)
    throw invalidSetting('serviceKey', {
      en: 'The charger sync needs a service key.',
      ko: '충전기 동기화에는 서비스 키가 필요합니다.',
    });
  return {
    sources: [base],
    serviceKey: serviceKey || earlier.serviceKey,
    dailyCallBudget,
    state: isSame ? earlier.state : {},
  };
}
