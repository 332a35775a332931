/**
 * The words of headers, titles and cells, by concept: English, the trade's romanized words, and Hindi, Marathi, Bengali,
 * Gujarati, Odia, Tamil, Telugu, Kannada and Malayalam. The lists are model-written. A word has one concept, and a
 * phrase of up to three words is written without spaces. `words.ts` derives plurals, inflections and abbreviations.
 */
export const LEXICON = {
  customer: `customer party parties buyer client debtor debtors payer cust retailer soldto billedto receivedfrom
    recdfrom rcvdfrom collectedfrom grahak vyapari asami consignee drawer purchaser dealer paikar kharidar
    ग्राहक पार्टी खरीदार व्यापारी आसामी कस्टमर
    गिऱ्हाईक খদ্দের গ্রাহক ক্রেতা পার্টি কাস্টমার খরিদ্দার পাইকার ગ્રાહક પાર્ટી વેપારી ઘરાક ଗ୍ରାହକ ଗରାଖ ପାର୍ଟି ବେପାରୀ
    வாடிக்கையாளர் பார்ட்டி வியாபாரி கஸ்டமர் கடைக்காரர் కస్టమర్ ఖాతాదారు పార్టీ కొనుగోలుదారు ಗ್ರಾಹಕ ಗಿರಾಕಿ ಪಾರ್ಟಿ
    ಖರೀದಿದಾರ കസ്റ്റമർ പാർട്ടി ഉപഭോക്താവ് ഇടപാടുകാരൻ കടക്കാരൻ`,
  name: 'name naam nav peru peyar hesaru नाम नाव নাম નામ ନାମ ନାଁ பெயர் పేరు ಹೆಸರು പേര്',
  shop: `shop hotel stall company firm business dukan kada kadai दुकान होटल দোকান દુકાન ଦୋକାନ கடை దుకాణం షాపు ಅಂಗಡಿ
    കട`,
  account: `account ac acct ledger khata statement hisab kanakku खाता खाते हिसाब हिशोब খাতা হিসাব ખાતું હિસાબ ଖାତା
    ହିସାବ கணக்கு ఖాతా ಖಾತೆ ಲೆಕ್ಕ കണക്ക് അക്കൗണ്ട്`,
  contact: 'contact',
  phone: `phone mobile mob ph tel telephone cell whatsapp फोन मोबाइल मोबाईल ফোন মোবাইল ફોન મોબાઇલ મોબાઈલ ଫୋନ ମୋବାଇଲ
    போன் செல் கைபேசி அலைபேசி தொலைபேசி மொபைல் ఫోన్ మొబైల్ సెల్ ಫೋನ್ ಮೊಬೈಲ್ ದೂರವಾಣಿ ഫോൺ മൊബൈൽ`,
  area: `area route market town city village beat zone gaon इलाका क्षेत्र गांव गाँव गाव रूट এলাকা গ্রাম રૂટ ગામ
    વિસ્તાર ଗାଁ ଅଞ୍ଚଳ ஊர் பகுதி ரூட் ఊరు ప్రాంతం ಊರು ಪ್ರದೇಶ സ്ഥലം റൂട്ട്`,
  address: 'address पता पत्ता ঠিকানা સરનામું ଠିକଣା முகவரி చిరునామా ವಿಳಾಸ വിലാസം',
  taxNumber: 'gstin gstno gstnumber taxno taxnumber taxid uin',
  place: 'place location where at',
  field: 'field outside',
  office: 'office counter',
  line: 'line लाइन लाईन লাইন லைன் ലൈൻ',

  date: `date dt dated on tarikh tareekh dinank thethi तारीख दिनांक तिथि दि ता मिती তারিখ তাং તારીખ તા ତାରିଖ தேதி நாள்
    తేదీ తారీఖు ದಿನಾಂಕ ತಾರೀಖು തീയതി തിയതി തിയ്യതി`,
  days: 'day days दिन दिवस দিন દિવસ ଦିନ நாட்கள் రోజులు ದಿನ ദിവസം',
  time: 'time year month week weekday समय महीना',
  asOf: 'ason asof asat upto till',
  since: 'since',
  due: 'due dues overdue payby देय મુદત ଦେୟ கெடு గడువు അവധി',
  terms: 'terms period मुदत',
  limit: 'limit सीमा लिमिट',

  bill: 'bill billed billing invoice inv slip challan बिल বিল બિલ ବିଲ୍ பில் బిల్లు బిల్ ಬಿಲ್ ബിൽ ബില്ല്',
  entry: 'entry voucher vch transaction txn tran trans doc document post posted posting booking',
  number: `number num id code नंबर नं संख्या क्रमांक নম্বর নং નંબર નં ନମ୍ବର ନଂ எண் நம்பர் నంబర్ నెం సంఖ్య ಸಂಖ್ಯೆ ನಂ
    നമ്പർ`,
  serial: 'serial sl sr sno slno srno sn क्रम क्र अक्र क्रसं ক্রমিক ક્રમ କ୍ରମିକ வஎண் வரிசை క్రమ ಕ್ರಮ ക്രമ',
  type: 'type kind प्रकार ধরন પ્રકાર ପ୍ରକାର வகை రకం ವಿಧ തരം',
  status: 'status स्थिति स्थिती অবস্থা સ્થિતિ ସ୍ଥିତି நிலை స్థితి ಸ್ಥಿತಿ സ്ഥിതി നില',
  details: `particulars details detail description desc vivaran vivran विवरण तपशील ब्यौरा বিবরণ વિગત ବିବରଣୀ விவரம்
    விபரம் వివరాలు వివరం ವಿವರ വിവരം വിവരണം`,
  note: `note remark narration comment memo टिप्पणी शेरा नोट মন্তব্য નોંધ ମନ୍ତବ୍ୟ குறிப்பு గమనిక ಟಿಪ್ಪಣಿ ಷರಾ
    കുറിപ്പ്`,

  item: `item fish product variety species goods commodity material maal machli machhli machhi meen mach maach मछली
    माल मासे मासा मच्छी सामान वस्तु মাছ মাল માછલી માલ મચ્છી ମାଛ மீன் பொருள் சரக்கு చేప సరుకు ಮೀನು ಮಾಲು മീൻ മത്സ്യം
    ഇനം`,
  species: `sardine mackerel seer kingfish pomfret anchovy tuna perch ribbonfish bass salmon mullet shark hilsa prawn
    shrimp crab squid pearlspot rohu catla katla mrigal magur singhi tengra murrel tilapia pangasius basa snapper
    mathi chala ayala bangda surmai paplet vanjaram nethili karimeen neymeen chemmeen ilish rui jhinga bombil बांगड़ा
    सुरमई पापलेट हिलसा झींगा केकड़ा रोहू कतला मांगुर तारली बोंबील कोळंबी ইলিশ চিংড়ি রুই কাতলা ভেটকি মাগুর બાંગડા
    સુરમઈ બુમલા ઝીંગા પાપલેટ ଇଲିଶି ଚିଙ୍ଗୁଡ଼ି ରୋହି ଭାକୁର மத்தி வஞ்சிரம் வாவல் நெத்திலி சூரை சங்கரா இறால் நண்டு వంజిరం
    చందువా రొయ్య బొచ్చె కొర్రమీను ಬೂತಾಯಿ ಬಂಗುಡೆ ಅಂಜಲ್ ಮಾಂಜಿ ಸಿಗಡಿ മത്തി ചാള അയല അയക്കൂറ നെയ്മീൻ ആവോലി ചൂര ചെമ്മീൻ
    കരിമീൻ`,
  quantity: 'quantity qty qnty मात्रा পরিমাণ જથ્થો ପରିମାଣ அளவு పరిమాణం ಪ್ರಮಾಣ അളവ്',
  weight: `weight wt wgt kg kilo kilogram vajan wajan vazan wazan ojon edai thookam tookam वजन किलो किग्रा तौल ওজন
    কেজি কিলো વજન કિલો ଓଜନ କିଲୋ କେଜି எடை கிலோ బరువు తూకం కిలో కేజీ ತೂಕ ಕೆಜಿ ಕಿಲೋ തൂക്കം കിലോ ഭാരം`,
  crate: `crate crt box boxes bx basket tray tub peti petti tokri पेटी क्रेट बॉक्स टोकरी टोपली ट्रे পেটি বাক্স ঝুড়ি
    પેટી ପେଟି பெட்டி கூடை పెట్టె ಬಾಕ್ಸ್ ಬುಟ್ಟಿ പെട്ടി കൊട്ട ബോക്സ്`,
  piece: 'piece pc nos each ea नग পিস નંગ எண்ணிக்கை എണ്ണം',
  unit: 'unit uom इकाई',
  per: 'per प्रति',
  gross: 'gross grs',
  net: 'net nett final pakka नेट शुद्ध निव्वळ पक्का নিট নেট পাকা નેટ ચોખ્ખું ନିଟ୍ நிகர నికర ನಿವ್ವಳ നെറ്റ് അറ്റ',
  tare: 'tare wastage waste bardana dhalta बारदाना ঢলতা',
  less: `less minus deduction deduct ded short shortage cut katoti katta kaat कटौती काट वजा घट कमी বাদ બાદ કપાત ବାଦ
    କଟା கழிவு கழிப்பு తరుగు ಕಡಿತ കുറവ് കിഴിവ്`,
  rate: `rate price mrp bhav bhaw dar daam vila vilai rt भाव दर रेट दाम দর দাম রেট ભાવ દર ଦର விலை ரேட் రేటు ధర ದರ ಬೆಲೆ
    വില നിരക്ക് റേറ്റ്`,

  amount: `amount amt value val sum money rakam raqam thuka thogai paisa paise रकम राशि रक्कम मूल्य कीमत पैसा पैसे
    किंमत মূল্য રકમ ରାଶି ମୂଲ୍ୟ தொகை ಮೊತ್ತ തുക സംഖ്യ`,
  rupee: `rs re inr rupee rupaye taka ₹ rupay रु रू रुपये रुपए টাকা રૂ રૂપિયા ଟଙ୍କା ரூ ரூபாய் రూ రూపాయలు ರೂ ರೂಪಾಯಿ രൂ
    രൂപ`,
  total: `total tot ttl grandtotal gtotal grtotal kul motham aake mot jumla ekun कुल योग जोड़ टोटल एकूण মোট সর্বমোট
    કુલ ମୋଟ மொத்தம் మొత్తం ಒಟ್ಟು ಜುಮ್ಲಾ ആകെ മൊത്തം`,
  subtotal: 'subtotal taxable basic',
  sale: 'sale sold bikri बिक्री विक्री বিক্রি বিক্রয় વેચાણ ବିକ୍ରି விற்பனை అమ్మకం ಮಾರಾಟ വിൽപ്പന കച്ചവടം',
  purchase: 'purchase purchased bought taken खरीद खरेदी',
  /** The trade's word for goods given on credit. */
  udhar: 'udhar udhaar udhari kadan kadam yougave उधार उधारी ধার ઉધાર ଉଧାର கடன் అరువు అప్పు ಉದ್ರಿ ಸಾಲ കടം',
  /** Goods that the trader gave, or money that the customer did. */
  given: 'gave given diya दिया दिले দিলাম આપ્યા ଦେଲି கொடுத்தது ఇచ్చినది ಕೊಟ್ಟಿದ್ದು കൊടുത്തത്',
  debit: 'debit dr db नामे नावे பற்று പറ്റ്',
  credit: 'credit cr',
  withdrawal: 'withdrawal withdraw withdrawn out',
  deposit: 'deposit moneyin paidin',
  paid: `paid received recd rcvd recvd rec got collected collection recovery jama jamaa joma vasool vasul vasuli
    varavu mila mile milale aaya aday जमा प्राप्त वसूली वसुली मिला भरणा मिले आया मिळाले आले জমা আদায় পেলাম প্রাপ্ত
    જમા મળ્યા મળેલ ଜମା ଆଦାୟ ପାଇଲି ପ୍ରାପ୍ତ வரவு வசூல் செலுத்தியது பெற்றது வந்தது జమ వసూలు చెల్లించినది వచ్చినది
    చెల్లించిన ಜಮಾ ಜಮೆ ವಸೂಲಿ ಬಂದಿದ್ದು ಸ್ವೀಕರಿಸಿದ ಪಾವತಿಸಿದ കിട്ടി കിട്ടിയത് ലഭിച്ചു ലഭിച്ചത് വരവ് തന്നത് അടച്ചത്
    പിരിവ്`,
  payment: 'payment pay pymt pmt भुगतान पेमेंट পেমেন্ট ચુકવણી ପଇଠ చెల్లింపు ಪಾವತಿ',
  receipt: 'receipt rcpt रसीद पावती রসিদ રસીદ ରସିଦ ரசீது రసీదు ರಸೀದಿ രസീത്',
  balance: `balance bal baki baaki bakki bakaya बाकी बकाया शेष शिल्लक बैलेंस বাকি বাকী বকেয়া ব্যালেন্স બાકી સિલક ବାକି
    ବକେୟା ବଳକା பாக்கி மீதி நிலுவை இருப்பு பேலன்ஸ் బాకీ బకాయి నిల్వ మిగిలినది మిగులు బ్యాలెన్స్ ಬಾಕಿ ಶಿಲ್ಕು ಉಳಿಕೆ ಉಳಿದ
    ബാക്കി കുടിശ്ശിക ബാലൻസ് മിച്ചം`,
  pending: `pending outstanding os unpaid remaining arrears receivable owes owed owing tocollect toreceive youllget
    youwillget left uncollected लेना येणे थकीत थकबाकी পাওনা લેવાના લેણું લેણી ପାଇବେ வரவேண்டியது రావాల్సింది ಬರಬೇಕು
    കിട്ടാനുണ്ട്`,
  payable: 'payable topay youllgive youwillgive देना देणे',
  old: `old opening op ob previous prev last earlier yesterday bf bd broughtforward purana pichla mun pazhaya palaya
    patha magil पिछला पुराना मागील जुनी मागची আগের সাবেক পুরনো পূর্বের গত જૂની આગલી પાછલી ପୁରୁଣା ପୂର୍ବ பழைய முன்
    முந்தைய పాత గత ಹಳೆಯ ಹಳೆ ಹಿಂದಿನ പഴയ മുൻ`,
  closing: 'closing cl cb current available running cumulative new now cf cd carriedforward carriedover',
  advance: 'advance adv एडवांस अग्रिम आगाऊ অগ্রিম એડવાન્સ ଅଗ୍ରୀମ முன்பணம் அட்வான்ஸ் అడ్వాన్స్ ಮುಂಗಡ അഡ്വാൻസ്',
  discount: `discount disc dis rebate concession allowance waived waiver chhoot chut kasar छूट सूट कसर ছাড় ડિસ્કાઉન્ટ
    કસર વટાવ ରିହାତି தள்ளுபடி తగ్గింపు ರಿಯಾಯಿತಿ ഡിസ്കൗണ്ട് ഇളവ്`,
  roundOff: 'roundoff roundedoff rounding roff',
  /** What is added to a bill, or spent. */
  charge: `charge chg chgs ice coolie cooli kooli labour labor loading unloading packing transport freight cartage
    auto tempo van rent fare hamali majuri bhada baraf cutting cleaning handling porter extra other misc fee cess tax
    gst cgst sgst igst vat fuel diesel petrol tea food salary wages thermocol parcel delivery carriage courier bus
    tolai mapai bag cover toll बर्फ बरफ कुली हमाली मजदूरी मजुरी भाड़ा भाडे किराया पैकिंग पल्लेदारी तुलाई ढुलाई वाहतूक
    বরফ কুলি মজুরি ভাড়া পরিবহন બરફ મજૂરી ભાડું પેકિંગ ବରଫ କୁଲି ମଜୁରି ଭଡ଼ା ஐஸ் கூலி வாடகை வண்டி பனிக்கட்டி ஏற்றுக்கூலி
    ఐస్ కూలీ హమాలీ రవాణా కిరాయి మంచు ಐಸ್ ಕೂಲಿ ಹಮಾಲಿ ಬಾಡಿಗೆ ಮಂಜುಗಡ್ಡೆ ಸಾಗಣೆ ഐസ് കൂലി വാടക വണ്ടി ചുമട് കയറ്റുകൂലി`,
  /** What some traders add to a bill and others take off it. */
  commission: `commission comm brokerage adjustment adj tds dalali arhat arat adat कमीशन दलाली आढ़त आडत কমিশন আড়ত
    કમિશન கமிஷன் కమీషన్ ಕಮಿಷನ್ കമ്മീഷൻ`,
  percent: '% percent percentage pct',
  expense: 'expense exp spent kharcha kharch खर्च खर्चा খরচ ખર્ચ ଖର୍ଚ୍ଚ செலவு ఖర్చు ಖರ್ಚು ചെലവ് ചിലവ്',
  cost: 'cost',
  category: 'category head purpose मद',
  /** Figures that are no part of any customer's account. */
  unrelated: `profit margin stock hsn sac pin pincode zip postal vehicle lorry truck lot batch token page folio lf age
    ageing aging size grade exchange applied unused count`,

  method: 'method mode via through thru how तरीका माध्यम முறை రీతి രീതി',
  by: 'by',
  cash: `cash csh nakad nagad rokad byhand walkin नकद नगद रोख कैश নগদ ক্যাশ રોકડ રોકડા ନଗଦ ரொக்கம் నగదు ನಗದು ക്യാഷ്
    പണം രൊക്കം`,
  cheque: `cheque check chq chk cq pdc dd demanddraft instrument चेक धनादेश চেক ચેક ଚେକ୍ செக் காசோலை చెక్కు చెక్ ಚೆಕ್
    ചെക്ക്`,
  transfer: `transfer trf upi gpay googlepay phonepe phonepay paytm bhim neft rtgs imps online netbanking card qr wire
    remittance ऑनलाइन यूपीआई অনলাইন ઓનલાઇન ஜிபே ഗൂഗിൾപേ`,
  bank: `bank drawnon sbi hdfc icici axis federal canara kotak pnb iob idbi idfc बैंक बँक ব্যাংক બેંક வங்கி బ్యాంక్
    ಬ್ಯಾಂಕ್ ബാങ്ക്`,
  against: 'against agst',
  reference: 'reference ref utr rrn',

  yes: `yes y ok done full fully settled closed cleared clear realised realized passed honoured encashed credited
    reconciled success successful completed true ✓ ✔ clearance realisation realization ✅ ☑ √ हाँ हां होय चुकता হ্যাঁ
    હા ହଁ ஆம் అవును ಹೌದು അതെ`,
  no: 'no n not false नहीं नाही না ના ନା இல்லை లేదు ಇಲ್ಲ ഇല്ല',
  waiting: 'waiting awaited uncleared clearing deposited presented inhand hold open sent postdated',
  partial: 'partial partially partly part half आंशिक',
  returned: 'return returned ret rtn वापसी वापस परत ফেরত પરત ଫେରସ୍ତ ரிட்டர்ன் వాపసు ವಾಪಸ್ റിട്ടേൺ മടക്കം',
  cancelled: `bounce bounced dishonour dishonoured dishonored cancel cancelled canceled void voided insufficient
    stopped stoppayment nofunds
    बाउंस बाउन्स रद्द বাউন্স বাতিল બાઉન્સ રદ ବାଉନ୍ସ ବାତିଲ பவுன்ஸ் ரத்து బౌన్స్ రద్దు ಬೌನ್ಸ್ ರದ್ದು മടങ്ങി
    റദ്ദാക്കി`,
  failed: 'failed deleted draft rejected',
  /** Entries that the importer does not make. */
  otherEntry: `creditnote debitnote contra journal estimate quotation order proforma refund writeoff writtenoff
    baddebt`,

  example: 'example sample',
  skipped: 'skipped',
  /** Words that change no meaning. */
  filler: `of the a an in for from to and or with is it was why yet you your our my this today todays daily only ka ki
    ke list report register book sheet display inwards outwards innathe aaj spot mr ms का की के है आज चे चा ची आजची
    আজকের এর નું નો ની આજ இன்று இன்றைய ఈరోజు ಇಂದಿನ ഇന്ന് ഇന്നത്തെ`,
};

export type Concept = keyof typeof LEXICON;

/** From January on, in English and then as CLDR spells them in the nine other languages. */
export const MONTH_NAMES = [
  'january जनवरी जानेवारी জানুয়ারি જાન્યુઆરી ଜାନୁଆରୀ ஜனவரி జనవరి ಜನವರಿ ജനുവരി',
  'february फ़रवरी फेब्रुवारी ফেব্রুয়ারি ફેબ્રુઆરી ଫେବୃଆରୀ பிப்ரவரி ఫిబ్రవరి ಫೆಬ್ರವರಿ ഫെബ്രുവരി',
  'march मार्च মার্চ માર્ચ ମାର୍ଚ୍ଚ மார்ச் మార్చి ಮಾರ್ಚ್ മാർച്ച്',
  'april अप्रैल एप्रिल এপ্রিল એપ્રિલ ଅପ୍ରେଲ ஏப்ரல் ఏప్రిల్ ಏಪ್ರಿಲ್ ഏപ്രിൽ',
  'may मई मे মে મે ମଇ மே మే ಮೇ മേയ്',
  'june जून জুন જૂન ଜୁନ ஜூன் జూన్ ಜೂನ್ ജൂൺ',
  'july जुलाई जुलै জুলাই જુલાઈ ଜୁଲାଇ ஜூலை జులై ಜುಲೈ ജൂലൈ',
  'august अगस्त ऑगस्ट আগস্ট ઑગસ્ટ ଅଗଷ୍ଟ ஆகஸ்ட் ఆగస్టు ಆಗಸ್ಟ್ ഓഗസ്റ്റ്',
  'september सितंबर सप्टेंबर সেপ্টেম্বর સપ્ટેમ્બર ସେପ୍ଟେମ୍ବର செப்டம்பர் సెప్టెంబర్ ಸೆಪ್ಟೆಂಬರ್ സെപ്റ്റംബർ',
  'october अक्टूबर ऑक्टोबर অক্টোবর ઑક્ટોબર ଅକ୍ଟୋବର அக்டோபர் అక్టోబర్ ಅಕ್ಟೋಬರ್ ഒക്ടോബർ',
  'november नवंबर नोव्हेंबर নভেম্বর નવેમ્બર ନଭେମ୍ବର நவம்பர் నవంబర్ ನವೆಂಬರ್ നവംബർ',
  'december दिसंबर डिसेंबर ডিসেম্বর ડિસેમ્બર ଡିସେମ୍ବର டிசம்பர் డిసెంబర్ ಡಿಸೆಂಬರ್ ഡിസംബർ',
];
