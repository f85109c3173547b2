import { saveRecord } from '@/db/records';
import type { DemoContext } from '@/dev/demo/context';
import { deriveDemoId } from '@/dev/demo/ids';

/** Each entry is a name, or a name and the father's name separated by a slash. */
const NAMES_BY_VILLAGE = {
  Wadgaon:
    'Suresh Pawar/Dattatray, Suresh Pawar/Namdev, Ganesh Shinde, Vitthal Gaikwad, Sitaram Bhosale, Mangal Thorat, Dnyaneshwar Kadam, Rima Salunke, Imran Shaikh, Baban Dhumal',
  Rampur:
    'Mahesh Verma, Dinesh Kushwaha, Kamla Bai, Harish Patel, Om Prakash, Rajendra Singh, Shyam Lal/Bhola, Savita Chauhan',
  Shikrapur:
    "Prakash Chavan, Nitin Deshmukh, Ashok Wagh, Sanjay Mane, Lata Jagtap, Francis D'Souza, Kisan Nikam, Tukaram Sawant",
  कोरेगाव: 'रामू काका, लक्ष्मी पाटील, भीमराव कांबळे, शंकर माळी, सुनीता जाधव, पांडुरंग काळे, अर्जुन राठोड, नारायण गवळी',
  Khanna: 'ਹਰਜੀਤ ਕੌਰ, ਬਲਦੇਵ ਸਿੰਘ, Jaswinder Gill',
  Nimgaon: 'ಬಸವರಾಜ ಪಾಟೀಲ, ಮಂಜುನಾಥ, వెంకట రెడ్డి, ભરત પટેલ, সুব্রত মণ্ডল, செல்வம், Yusuf Pathan',
};

const REGULAR_FARMERS = Object.entries(NAMES_BY_VILLAGE).flatMap(([village, names]) =>
  names.split(', ').map((entry) => {
    const [name = '', fatherName] = entry.split('/');
    return { id: deriveDemoId(entry), name, fatherName, village };
  }),
);

/** The farmers whose history is generated. `namedAccounts.ts` adds those with fixed balances. */
export const REGULAR_FARMER_IDS = REGULAR_FARMERS.map((farmer) => farmer.id);

export function addDemoFarmers({ ledger, random, firstDate }: DemoContext): void {
  for (const { id, ...farmer } of REGULAR_FARMERS) {
    const phone = random.pickBoolean(0.9) ? `+9198765${random.pickInteger(10_000, 39_999)}` : null;
    saveRecord(ledger, 'farmer', { ...farmer, phone, archived: false }, id);
    if (random.pickBoolean(0.1)) {
      const amountPaise = random.pickInteger(4, 12) * 50_000;
      saveRecord(ledger, 'farmerAdjustment', {
        farmerId: id,
        kind: 'opening_due',
        amountPaise,
        date: firstDate,
      });
    }
  }
  saveRecord(ledger, 'farmer', { name: 'Madhav Joshi', village: 'Wadgaon', archived: true });
}
