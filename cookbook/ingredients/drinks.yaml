water: { synonyms: [ice water, iced water, tap water, filtered water], isStaple: true, isLiquid: true, nutrientRef: ciqual:18066, gramsPerCup: 237 }
sparkling-water: { synonyms: [club soda, soda water, seltzer, seltzer water], isLiquid: true, nutrientRef: usda:14121, gramsPerCup: 237 }
tonic-water: { synonyms: [tonic], isLiquid: true }
cola: { synonyms: [Coke, Coca-Cola], isLiquid: true, nutrientRef: ciqual:18018, gramsPerCup: 248, gramsPerUnit: { can: 370 } }
ginger-ale: { substitutes: [ginger-beer], isLiquid: true, nutrientRef: usda:14136, gramsPerCup: 244 }
ginger-beer: { substitutes: [ginger-ale], isLiquid: true }
lemon-lime-soda: { name: lemon-lime soda, synonyms: [Sprite], isLiquid: true }
lemonade: { isLiquid: true }
apple-juice: { substitutes: [apple-cider], isLiquid: true, nutrientRef: ciqual:2074, gramsPerCup: 248 }
apple-cider: { substitutes: [apple-juice], isLiquid: true, nutrientRef: ciqual:2074, gramsPerCup: 248 }
hard-cider: { synonyms: [cider, dry cider], allergens: [sulfites], isLiquid: true, nutrientRef: ciqual:5003, gramsPerCup: 240 }
pineapple-juice: { substitutes: [orange-juice], isLiquid: true, nutrientRef: ciqual:2073, gramsPerCup: 250 }
cranberry-juice: { isLiquid: true, nutrientRef: usda:14242, gramsPerCup: 253 }
grapefruit-juice: { isLiquid: true, nutrientRef: ciqual:2027, gramsPerCup: 247 }
grape-juice: { isLiquid: true, nutrientRef: ciqual:2016, gramsPerCup: 253 }
pomegranate-juice: { isLiquid: true, nutrientRef: ciqual:2017, gramsPerCup: 249 }
tomato-juice: { isLiquid: true, nutrientRef: ciqual:2053, gramsPerCup: 243 }
coconut-water: { isLiquid: true, nutrientRef: ciqual:18011, gramsPerCup: 240 }
coffee: { synonyms: [brewed coffee, strong coffee, black coffee, ground coffee], substitutes: [espresso], isLiquid: true, nutrientRef: ciqual:18004, gramsPerCup: 237 }
espresso: { synonyms: [espresso coffee], substitutes: [coffee], isLiquid: true, nutrientRef: ciqual:18071, gramsPerCup: 237 }
tea: { synonyms: [black tea, tea bag, Earl Grey tea], isLiquid: true, nutrientRef: ciqual:18020, gramsPerCup: 237 }
green-tea: { isLiquid: true }
beer: { synonyms: [lager, ale], allergens: [gluten], isLiquid: true, nutrientRef: ciqual:5001, gramsPerCup: 237, gramsPerUnit: { can: 356 } }
stout: { synonyms: [Guinness, dark beer], parent: beer, allergens: [gluten], isLiquid: true, nutrientRef: ciqual:5000, gramsPerCup: 237 }
white-wine: { synonyms: [dry white wine, Sauvignon Blanc, Chardonnay], substitutes: [dry-vermouth], allergens: [sulfites], isLiquid: true, nutrientRef: ciqual:5215, gramsPerCup: 235 }
red-wine: { synonyms: [dry red wine, Merlot], allergens: [sulfites], isLiquid: true, nutrientRef: ciqual:5214, gramsPerCup: 235 }
rose-wine: { name: rosé wine, allergens: [sulfites], isLiquid: true, nutrientRef: ciqual:5216, gramsPerCup: 235 }
sparkling-wine: { synonyms: [Champagne, prosecco, cava], allergens: [sulfites], isLiquid: true, nutrientRef: ciqual:5201, gramsPerCup: 235 }
sherry: { synonyms: [dry sherry, cooking sherry, fino sherry], substitutes: [shaoxing-wine], allergens: [sulfites], isLiquid: true, nutrientRef: ciqual:1007, gramsPerCup: 235 } # nearest food
shaoxing-wine: { name: Shaoxing wine, synonyms: [Chinese rice wine, Chinese cooking wine, rice wine, Shaoxing rice wine], substitutes: [sherry, sake], allergens: [gluten, sulfites], isLiquid: true, nutrientRef: ciqual:1026, gramsPerCup: 235 } # nearest food
sake: { substitutes: [shaoxing-wine, sherry], isLiquid: true, nutrientRef: ciqual:1026, gramsPerCup: 233 }
marsala: { name: Marsala, synonyms: [Marsala wine], substitutes: [madeira, sherry], allergens: [sulfites], isLiquid: true, nutrientRef: ciqual:1015, gramsPerCup: 240 }
madeira: { name: Madeira, synonyms: [Madeira wine], substitutes: [marsala], allergens: [sulfites], isLiquid: true }
port: { synonyms: [port wine, ruby port], allergens: [sulfites], isLiquid: true }
dry-vermouth: { synonyms: [vermouth], substitutes: [white-wine], allergens: [sulfites], isLiquid: true }
sweet-vermouth: { allergens: [sulfites], isLiquid: true }
brandy: { synonyms: [Cognac, Calvados, Armagnac], isLiquid: true, nutrientRef: ciqual:1023, gramsPerCup: 222 }
rum: { synonyms: [dark rum, white rum, light rum, spiced rum], substitutes: [brandy, bourbon], isLiquid: true, nutrientRef: ciqual:1004, gramsPerCup: 222 }
whiskey: { synonyms: [whisky, Scotch, rye whiskey], isLiquid: true, nutrientRef: ciqual:1005, gramsPerCup: 222 }
bourbon: { synonyms: [bourbon whiskey], parent: whiskey, substitutes: [rum], isLiquid: true, nutrientRef: ciqual:1005, gramsPerCup: 222 }
vodka: { isLiquid: true, nutrientRef: ciqual:1008, gramsPerCup: 222 }
gin: { isLiquid: true, nutrientRef: ciqual:1002, gramsPerCup: 222 }
tequila: { synonyms: [mezcal, blanco tequila], isLiquid: true, nutrientRef: usda:14037, gramsPerCup: 222 }
orange-liqueur: { synonyms: [triple sec, Cointreau, Grand Marnier], isLiquid: true, nutrientRef: ciqual:1003, gramsPerCup: 245 }
coffee-liqueur: { synonyms: [Kahlúa], isLiquid: true }
amaretto: { synonyms: [almond liqueur, amaretto liqueur], allergens: [nuts], isLiquid: true }
irish-cream: { name: Irish cream, synonyms: [Baileys, Irish cream liqueur], allergens: [milk], strictestDiet: vegetarian, isLiquid: true }
kirsch: { synonyms: [cherry brandy], isLiquid: true }
campari: { name: Campari, strictestDiet: omnivore, isLiquid: true }
bitters: { synonyms: [Angostura bitters, orange bitters], isLiquid: true }
grenadine: { synonyms: [grenadine syrup], isLiquid: true }
espresso-powder: { synonyms: [instant coffee, instant espresso, instant espresso powder, instant coffee granules, coffee granules], nutrientRef: ciqual:18005, gramsPerCup: 70 }
matcha: { synonyms: [matcha powder, green tea powder] }
