/** A road or graph file that cannot be used. `code`: missing, wrongFile, cutOff, corrupt, version or noRoads. */
export class RoadFileError extends Error {
  constructor(code, message, options) {
    super(message, options);
    this.name = 'RoadFileError';
    this.code = code;
  }
}
