export const en = {
  title: 'Report a problem',
  open: 'Report',
  type: 'What is wrong?',
  types: {
    wrongStatus: 'Wrong status',
    wrongPrice: 'Wrong price',
    closed: 'Closed',
    other: 'Other',
  },
  text: 'Details (optional)',
  send: 'Send report',
  sent: 'Report sent. Thank you.',
  queued: 'Report saved. It will be sent when the server can be reached.',
  waiting_one: 'Your report is waiting to be sent.',
  waiting_other: '{{count}} reports are waiting to be sent.',
};

export const ko = {
  title: '정보 오류 신고',
  open: '신고',
  type: '무엇이 잘못됐나요?',
  types: {
    wrongStatus: '상태가 달라요',
    wrongPrice: '가격이 달라요',
    closed: '문을 닫았어요',
    other: '기타',
  },
  text: '자세한 내용 (선택)',
  send: '신고 보내기',
  sent: '신고를 보냈어요. 고맙습니다.',
  queued: '신고를 저장했어요. 서버에 연결되면 보낼게요.',
  waiting: '신고 {{count}}건이 전송을 기다리고 있어요.',
};
