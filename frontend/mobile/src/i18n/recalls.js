export const en = {
  title: 'Recalls',
  free: 'Recall repairs are free at the maker’s service centres.',
  howTo:
    'Compare your car’s production date with each table, then tap the status to record it.',
  fromAlert: 'From your alert',
  otherCar:
    'This alert is for a vehicle that is on another phone, or has been edited or deleted.',
  ownVehicles: 'My vehicles',
  alertNotListed:
    'The recall in your alert is not in this list. It was withdrawn, or is for another vehicle.',
  alertNotSaved:
    'The recall in your alert is not in the saved list. Connect to load it.',
  model: 'Model',
  from: 'Made from',
  to: 'Made until',
  status: {
    unchecked: 'Unchecked',
    affected: 'Affected',
    notAffected: 'Not affected',
    repaired: 'Repaired',
  },
  statusHint: 'Changes to the next status',
  markNotAffected: 'Mark as not affected',
  noneApplies: 'No listed recall is for this year and powertrain.',
  others: 'Other years and powertrains ({{count}})',
  setAside:
    'You recorded statuses for some of these while this vehicle was “{{name}}”. Is it the same car?',
  restore: 'Restore',
  noneTitle: 'No recall is listed for this model',
  noneText:
    'You will get an alert if one is added. The newest recalls can reach the maker’s own list first.',
  unmatchedTitle: '“{{name}}” is not in the recall list',
  unmatchedText:
    'Its recalls could not be checked. Pick the model from the list, or ask the maker.',
  editVehicle: 'Edit vehicle',
  noVehicleTitle: 'No vehicle yet',
  noVehicleText: 'Add a vehicle to see its recalls.',
  addVehicle: 'Add vehicle',
};

export const ko = {
  title: '리콜',
  free: '리콜 수리는 제조사 서비스센터에서 무상으로 받을 수 있어요.',
  howTo: '내 차의 생산일을 표와 비교한 뒤, 상태를 눌러 기록하세요.',
  fromAlert: '알림으로 받은 리콜',
  otherCar: '다른 휴대폰에 등록했거나, 수정 또는 삭제한 차량의 알림이에요.',
  ownVehicles: '내 차량',
  alertNotListed:
    '알림으로 받은 리콜이 이 목록에 없어요. 철회되었거나 다른 차량의 리콜이에요.',
  alertNotSaved:
    '알림으로 받은 리콜이 저장된 목록에 없어요. 인터넷에 연결하면 불러와요.',
  model: '차명',
  from: '생산 시작',
  to: '생산 종료',
  status: {
    unchecked: '미확인',
    affected: '대상',
    notAffected: '대상 아님',
    repaired: '수리 완료',
  },
  statusHint: '다음 상태로 바꿔요',
  markNotAffected: '대상 아님으로 표시',
  noneApplies: '이 연식과 동력 방식에 해당하는 리콜은 목록에 없어요.',
  others: '다른 연식·동력 방식 ({{count}}건)',
  setAside: '차종이 “{{name}}”일 때 기록한 상태가 있어요. 같은 차인가요?',
  restore: '기록 복원',
  noneTitle: '이 차종의 리콜은 목록에 없어요',
  noneText:
    '리콜이 등록되면 알려 드려요. 최신 리콜은 제조사에서 먼저 안내할 수 있어요.',
  unmatchedTitle: '리콜 목록에서 “{{name}}” 차종을 찾지 못했어요',
  unmatchedText:
    '리콜 여부를 확인하지 못했어요. 목록에서 차종을 고르거나 제조사에 문의하세요.',
  editVehicle: '차량 수정',
  noVehicleTitle: '등록된 차량이 없어요',
  noVehicleText: '차량을 추가하면 리콜을 확인할 수 있어요.',
  addVehicle: '차량 추가',
};
