// Metro resolves a font file to a numeric asset id.
module.exports = 1;
