// The preview sends no crash reports: its errors are in the browser's console.
export function startCrashReports() {}
export function reportError() {}
