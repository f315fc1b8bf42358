/** A fault that the operator can mend. It is printed as one line that says what to do. */
export class OperatorError extends Error {}
