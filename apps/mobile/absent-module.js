// Stands for an optional package that is not there. Metro's own empty module is an object, which passes for present.
module.exports = undefined;
