export const PRIVACY_NOTICE = {
  'Your orders':
    'The vendor gets your name, phone number, e-mail address and note, and your address for a delivery. We keep them with the order until you delete your data.',
  'Your allergies':
    'My allergens stays on this phone. An allergy leaves it only when you agree at checkout, and is shown to that vendor alone. Deleting your data takes it back.',
  'Where you are':
    "We read your location only when you ask us to. Searches aren't stored. A default address is kept for deliveries and nearby alerts.",
  'Your card':
    "Card details go straight to the payment service. They aren't kept on this phone or with your order.",
  'Your account':
    'We keep your e-mail address, profile and favourites. Vendors see how many people follow them, never who.',
  'Maps and crashes':
    'Maps come from Apple or Google, who see the area shown. If the app crashes, a report may go to Bugsnag, with nothing from your orders in it.',
  'Your choices':
    'Everything is encrypted on its way to us. Delete my data, under Account, works with or without an account.',
};

export const DATA_CREDITS = {
  Postcodes:
    'Contains OS data © Crown copyright and database right. Contains Royal Mail data © Royal Mail copyright and database right. Contains National Statistics data © Crown copyright and database right. Open Government Licence v3.0.',
  Towns: 'From GeoNames, under Creative Commons Attribution 4.0.',
  'Type and icons':
    'Fraunces and Plus Jakarta Sans, under the SIL Open Font License. Lucide, under the ISC licence.',
};
