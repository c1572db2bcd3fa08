/** Where the page keeps the simulated phone in local storage. Browser tests seed both. */
export const PHONE_KEY = 'simulated-phone';
export const OPTIONS_KEY = 'device-options';
