export const en = {
  title: 'Account',
  guest: 'Guest',
  guestHint:
    'You are a guest. An account keeps your favorites and their alerts when you change phones.',
  purposes: { createAccount: 'New account', signIn: 'I have one' },
  email: 'Email',
  password: 'Password',
  passwordHint: 'At least 8 characters. It cannot be reset, so keep it safe.',
  showPassword: 'Show password',
  hidePassword: 'Hide password',
  createAccount: 'Create account',
  signIn: 'Sign in',
  signOut: 'Sign out',
  deleteAccount: 'Delete account',
  deleteGuest: 'Delete my data from the server',
  signedInAs: 'Signed in as',
  expired:
    'Your session has ended. Sign in again, or go on as a guest. Your vehicles, favorites and unsent reports are still on this phone.',
  expiredAccount:
    'Your session has ended. Sign in again to keep everything. If you go on as a guest or in another account, your favorites stay in this account and leave the phone, as do your alerts.',
  deleted:
    'This account has been deleted, with its favorites. Go on as a guest, or sign in to another account. Your vehicles are still on this phone.',
  madeEarlier:
    'Your earlier try went through. The account has the email and password of that try.',
  unreadErased_one: '{{count}} unread alert would be erased.',
  unreadErased_other: '{{count}} unread alerts would be erased.',
  continueAsGuest: 'Continue as a guest',
  confirm: {
    signOut: {
      title: 'Sign out?',
      text: 'Your favorites stay in your account and leave this phone, and your alert history is erased. Your vehicles stay here.',
    },
    deleteAccount: {
      title: 'Delete your account?',
      text: 'Your account, favorites and alerts are deleted for good. Your vehicles stay on this phone.',
    },
    deleteGuest: {
      title: 'Delete your data?',
      text: 'Your favorites and alerts are deleted for good. Your vehicles stay on this phone.',
    },
  },
  done: {
    createAccount: 'Account created.',
    signIn: 'Signed in.',
    asGuest: 'You are a guest again.',
    signOut: 'Signed out.',
    deleteAccount: 'Deleted from the server.',
  },
};

export const ko = {
  title: '계정',
  guest: '게스트',
  guestHint:
    '게스트로 이용 중이에요. 계정을 만들면 휴대폰을 바꿔도 즐겨찾기와 알림이 유지돼요.',
  purposes: { createAccount: '새 계정', signIn: '기존 계정' },
  email: '이메일',
  password: '비밀번호',
  passwordHint: '8자 이상. 재설정할 수 없으니 잘 보관하세요.',
  showPassword: '비밀번호 보기',
  hidePassword: '비밀번호 숨기기',
  createAccount: '계정 만들기',
  signIn: '로그인',
  signOut: '로그아웃',
  deleteAccount: '계정 삭제',
  deleteGuest: '서버에서 내 데이터 삭제',
  signedInAs: '로그인한 계정',
  expired:
    '로그인이 만료되었어요. 다시 로그인하거나 게스트로 계속하세요. 차량, 즐겨찾기, 보내지 못한 신고는 휴대폰에 그대로 있어요.',
  expiredAccount:
    '로그인이 만료되었어요. 다시 로그인하면 모두 그대로예요. 게스트나 다른 계정으로 계속하면 즐겨찾기는 이 계정에만 남고, 알림 내역은 휴대폰에서 지워져요.',
  unreadErased_other: '읽지 않은 알림 {{count}}개가 지워져요.',
  deleted:
    '이 계정은 즐겨찾기와 함께 삭제되었어요. 게스트로 계속하거나 다른 계정으로 로그인하세요. 차량 정보는 이 휴대폰에 남아 있어요.',
  madeEarlier:
    '앞서 시도한 가입이 완료되어 있어요. 그때 입력한 이메일과 비밀번호를 쓰세요.',
  continueAsGuest: '게스트로 계속하기',
  confirm: {
    signOut: {
      title: '로그아웃할까요?',
      text: '즐겨찾기는 계정에 남고 이 휴대폰에서는 지워져요. 알림 내역도 지워져요. 차량은 그대로 남아요.',
    },
    deleteAccount: {
      title: '계정을 삭제할까요?',
      text: '계정, 즐겨찾기, 알림이 영구 삭제돼요. 차량은 휴대폰에 남아요.',
    },
    deleteGuest: {
      title: '내 데이터를 삭제할까요?',
      text: '즐겨찾기와 알림이 영구 삭제돼요. 차량은 휴대폰에 남아요.',
    },
  },
  done: {
    createAccount: '계정을 만들었어요.',
    signIn: '로그인했어요.',
    asGuest: '게스트로 계속해요.',
    signOut: '로그아웃했어요.',
    deleteAccount: '서버에서 삭제했어요.',
  },
};
