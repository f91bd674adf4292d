import {countLabel} from './units';

const NAMED_AT_MOST = 4;

interface Problem {
  fileName: string;
  message: string;
}

/** What became of the files of one import. */
export interface ImportTally {
  added: number;
  /** Known, and unavailable or unplayable until now. */
  revived: number;
  repeated: number;
  unplayable: Problem[];
  refused: Problem[];
}

function named(problems: Problem[]): string[] {
  const lines = problems.map(({fileName, message}) => `${fileName}: ${message}`);
  return lines.length > NAMED_AT_MOST
    ? [...lines.slice(0, NAMED_AT_MOST - 1), `And ${lines.length - NAMED_AT_MOST + 1} more.`]
    : lines;
}

/** The first line is the headline. There are none if nothing was picked. */
export function importReport({
  added,
  revived,
  repeated,
  unplayable,
  refused,
}: ImportTally): string[] {
  const songs = (count: number): string => countLabel(count, 'song');
  return [
    added > 0 && `Imported ${songs(added)}`,
    revived > 0 && `${songs(revived)} available again`,
    repeated > 0 && `${songs(repeated)} already in My Songs`,
    unplayable.length > 0 && `${songs(unplayable.length)} listed as "Cannot be played"`,
    ...named(unplayable),
    refused.length > 0 && `${countLabel(refused.length, 'file')} could not be used`,
    ...named(refused),
    revived + repeated > 0 && 'Key and tempo are found afresh at the next play.',
  ].filter(line => line !== false);
}
