const PHONE_SIZES = {large: {width: 390, height: 844}, small: {width: 320, height: 568}};

module.exports = {PHONE_SIZES};
