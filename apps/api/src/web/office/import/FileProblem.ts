/** Why a whole file cannot be read, in words for the person who sent it. */
export class FileProblem extends Error {
  override name = 'FileProblem';
}
