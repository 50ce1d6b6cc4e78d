/** Something for whoever runs the server to put right. Its message is all that they are shown. */
export class OperatorError extends Error {}
