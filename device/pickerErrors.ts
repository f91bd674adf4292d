import {errorCodes, isErrorWithCode} from '@react-native-documents/picker';

function hasCode(error: unknown, codes: string[]): boolean {
  return isErrorWithCode(error) && codes.includes(error.code);
}

/** The user backed out, or tapped twice. */
export function isNothingChosen(error: unknown): boolean {
  return hasCode(error, [errorCodes.OPERATION_CANCELED, errorCodes.IN_PROGRESS]);
}

/** The system has no picker, or will not show it. */
export function isPickerRefused(error: unknown): boolean {
  return hasCode(error, [errorCodes.UNABLE_TO_OPEN_FILE_TYPE, 'OTHER_PRESENTING_ERROR']);
}
