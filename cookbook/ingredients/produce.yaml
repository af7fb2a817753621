# Vegetables
artichoke: { plural: artichokes, synonyms: [globe artichoke], nutrientRef: ciqual:20052, gramsPerPiece: 320, refusePercent: 60 }
arugula: { synonyms: [rocket, wild rocket, roquette, baby arugula], nutrientRef: ciqual:20217, gramsPerCup: 20 }
asparagus: { synonyms: [asparagus spear, asparagus tip, green asparagus], nutrientRef: ciqual:20279, gramsPerCup: 134, gramsPerPiece: 21, gramsPerUnit: { bunch: 340, stalk: 16 }, refusePercent: 25 }
bean-sprout: { plural: bean sprouts, synonyms: [beansprout, mung bean sprout, bean shoot], nutrientRef: ciqual:20183, gramsPerCup: 104 }
alfalfa-sprout: { plural: alfalfa sprouts, synonyms: [alfalfa], nutrientRef: ciqual:15029, gramsPerCup: 33 }
beet: { plural: beets, synonyms: [beetroot, red beet], nutrientRef: ciqual:20091, gramsPerCup: 136, gramsPerPiece: 96, refusePercent: 15 }
golden-beet: { plural: golden beets, synonyms: [golden beetroot, yellow beet], parent: beet, nutrientRef: ciqual:20091, gramsPerCup: 136, gramsPerPiece: 96, refusePercent: 15 }
cooked-beet: { plural: cooked beets, synonyms: [cooked beetroot], nutrientRef: ciqual:20003, gramsPerCup: 170, gramsPerPiece: 50 }
beet-greens: { synonyms: [beetroot leaves] }
bell-pepper: { plural: bell peppers, synonyms: [capsicum, sweet pepper, peppers, mixed peppers], nutrientRef: ciqual:20041, gramsPerCup: 149, gramsPerPiece: 145, refusePercent: 18 }
red-bell-pepper: { plural: red bell peppers, synonyms: [red pepper, red capsicum, sweet red pepper, romano pepper], parent: bell-pepper, substitutes: [yellow-bell-pepper, orange-bell-pepper, green-bell-pepper], nutrientRef: ciqual:20087, gramsPerCup: 149, gramsPerPiece: 145, refusePercent: 18 }
green-bell-pepper: { plural: green bell peppers, synonyms: [green pepper, green capsicum], parent: bell-pepper, substitutes: [red-bell-pepper, yellow-bell-pepper, poblano-pepper], nutrientRef: ciqual:20085, gramsPerCup: 149, gramsPerPiece: 145, refusePercent: 18 }
yellow-bell-pepper: { plural: yellow bell peppers, synonyms: [yellow pepper, yellow capsicum], parent: bell-pepper, substitutes: [red-bell-pepper, orange-bell-pepper], nutrientRef: ciqual:20168, gramsPerCup: 149, gramsPerPiece: 145, refusePercent: 18 }
orange-bell-pepper: { plural: orange bell peppers, synonyms: [orange pepper, orange capsicum], parent: bell-pepper, substitutes: [red-bell-pepper, yellow-bell-pepper], nutrientRef: ciqual:20041, gramsPerCup: 149, gramsPerPiece: 145, refusePercent: 18 }
mini-sweet-pepper: { plural: mini sweet peppers, synonyms: [mini pepper, baby pepper, mini bell pepper, baby capsicum], nutrientRef: ciqual:20041, gramsPerCup: 149, gramsPerPiece: 30, refusePercent: 18 }
chili-pepper: { plural: chili peppers, synonyms: [chili, chile, chilli, chile pepper, chilli pepper, hot pepper, hot chile, hot chili], nutrientRef: ciqual:20151, gramsPerCup: 150, gramsPerPiece: 16.7, refusePercent: 10 }
red-chili: { plural: red chilies, synonyms: [red chile, red chilli, red chili pepper, red chile pepper, fresno chile, fresno pepper, long red chilli], parent: chili-pepper, substitutes: [jalapeno, thai-chili, serrano-pepper, green-chili], nutrientRef: usda:11819, gramsPerCup: 150, gramsPerPiece: 16.7, refusePercent: 10 }
green-chili: { plural: green chilies, synonyms: [green chile, green chilli, green chili pepper, green chile pepper], parent: chili-pepper, substitutes: [serrano-pepper, jalapeno, red-chili], nutrientRef: usda:11670, gramsPerCup: 150, gramsPerPiece: 11.1, refusePercent: 10 }
jalapeno: { name: jalapeño, plural: jalapeños, synonyms: [jalapeño pepper, jalapeño chile, jalapeño chili, jalapeño chilli, jalapeño chile pepper], parent: chili-pepper, nutrientRef: usda:11979, gramsPerCup: 90, gramsPerPiece: 24, refusePercent: 8 }
serrano-pepper: { plural: serrano peppers, synonyms: [serrano, serrano chile, serrano chili, serrano chile pepper], parent: chili-pepper, substitutes: [jalapeno, green-chili], nutrientRef: usda:11977, gramsPerCup: 105, gramsPerPiece: 6.2, refusePercent: 3 }
thai-chili: { name: Thai chili, plural: Thai chilies, synonyms: [bird's eye chili, bird's eye chilli, bird's eye chile, Thai chile, Thai chilli, Thai bird chile], parent: chili-pepper, substitutes: [red-chili, serrano-pepper], nutrientRef: usda:11819, gramsPerCup: 150, gramsPerPiece: 2.1, refusePercent: 5 }
habanero: { plural: habaneros, synonyms: [habanero pepper, habanero chile], parent: chili-pepper, substitutes: [scotch-bonnet], nutrientRef: ciqual:20151, gramsPerPiece: 8.9, refusePercent: 10 }
scotch-bonnet: { name: Scotch bonnet, plural: Scotch bonnets, synonyms: [Scotch bonnet pepper, Scotch bonnet chilli, Scotch bonnet chile], parent: chili-pepper, substitutes: [habanero], nutrientRef: ciqual:20151, gramsPerPiece: 11.1, refusePercent: 10 }
poblano-pepper: { plural: poblano peppers, synonyms: [poblano, poblano chile], substitutes: [green-bell-pepper, anaheim-pepper], nutrientRef: ciqual:20085, gramsPerCup: 149, gramsPerPiece: 110, refusePercent: 18 } # nearest food
anaheim-pepper: { name: Anaheim pepper, plural: Anaheim peppers, synonyms: [Anaheim chile, Hatch chile], substitutes: [poblano-pepper], nutrientRef: usda:11670, gramsPerCup: 150, gramsPerPiece: 62, refusePercent: 27 }
shishito-pepper: { plural: shishito peppers, synonyms: [shishito], substitutes: [padron-pepper], nutrientRef: ciqual:20085, gramsPerCup: 75, gramsPerPiece: 8.4, refusePercent: 5 } # nearest food
padron-pepper: { name: Padrón pepper, plural: Padrón peppers, substitutes: [shishito-pepper], nutrientRef: ciqual:20085, gramsPerCup: 75, gramsPerPiece: 8.4, refusePercent: 5 } # nearest food
banana-pepper: { plural: banana peppers, nutrientRef: usda:11976, gramsPerCup: 124, gramsPerPiece: 56, refusePercent: 18 }
bok-choy: { synonyms: [pak choi, pak choy, bok choi, buk choy], nutrientRef: ciqual:20340, gramsPerCup: 70, gramsPerUnit: { head: 840 }, refusePercent: 12 }
baby-bok-choy: { synonyms: [baby pak choi], parent: bok-choy, nutrientRef: ciqual:20340, gramsPerCup: 70, gramsPerPiece: 95, gramsPerUnit: { head: 90 }, refusePercent: 5 }
broccoli: { synonyms: [calabrese, broccoli crown], nutrientRef: ciqual:20057, gramsPerCup: 91, gramsPerUnit: { head: 400, bunch: 608 }, refusePercent: 25 }
broccoli-floret: { plural: broccoli florets, parent: broccoli, nutrientRef: ciqual:20057, gramsPerCup: 91, gramsPerPiece: 11 }
broccolini: { synonyms: [tenderstem broccoli, tenderstem, baby broccoli, sprouting broccoli, purple sprouting broccoli], nutrientRef: ciqual:20057, gramsPerCup: 90, gramsPerUnit: { bunch: 200, stalk: 20 }, refusePercent: 5 } # nearest food
broccoli-rabe: { synonyms: [rapini, broccoli raab], nutrientRef: usda:11096, gramsPerCup: 40, gramsPerUnit: { bunch: 400 } }
brussels-sprout: { name: Brussels sprout, plural: Brussels sprouts, synonyms: [brussel sprout, sprout], nutrientRef: ciqual:20058, gramsPerCup: 88, gramsPerPiece: 21, refusePercent: 10 }
cabbage: { plural: cabbages, nutrientRef: ciqual:20116, gramsPerCup: 89, gramsPerPiece: 1135, gramsPerUnit: { head: 908 }, refusePercent: 20 }
green-cabbage: { plural: green cabbages, synonyms: [white cabbage, hispi cabbage, pointed cabbage], parent: cabbage, substitutes: [red-cabbage, savoy-cabbage], nutrientRef: ciqual:20116, gramsPerCup: 89, gramsPerPiece: 1135, gramsPerUnit: { head: 908 }, refusePercent: 20 }
red-cabbage: { plural: red cabbages, synonyms: [purple cabbage], parent: cabbage, substitutes: [green-cabbage], nutrientRef: ciqual:20014, gramsPerCup: 89, gramsPerPiece: 1049, gramsPerUnit: { head: 839 }, refusePercent: 20 }
savoy-cabbage: { plural: savoy cabbages, parent: cabbage, substitutes: [green-cabbage], nutrientRef: usda:11114, gramsPerCup: 70, gramsPerPiece: 875, gramsPerUnit: { head: 700 }, refusePercent: 20 }
napa-cabbage: { plural: napa cabbages, synonyms: [Chinese cabbage, Chinese leaf, wombok], parent: cabbage, substitutes: [savoy-cabbage], nutrientRef: ciqual:20167, gramsPerCup: 76, gramsPerPiece: 903, gramsPerUnit: { head: 840, leaf: 35 }, refusePercent: 7 }
coleslaw-mix: { synonyms: [slaw mix], substitutes: [green-cabbage], nutrientRef: ciqual:20116, gramsPerCup: 70 } # nearest food
carrot: { plural: carrots, nutrientRef: ciqual:20009, gramsPerCup: 128, gramsPerPiece: 69, gramsPerUnit: { bunch: 450 }, refusePercent: 11 }
baby-carrot: { plural: baby carrots, synonyms: [Dutch carrot, Chantenay carrot], parent: carrot, nutrientRef: usda:11960, gramsPerCup: 135, gramsPerPiece: 10 }
cauliflower: { plural: cauliflowers, nutrientRef: ciqual:20016, gramsPerCup: 107, gramsPerPiece: 980, gramsPerUnit: { head: 588 }, refusePercent: 40 }
cauliflower-floret: { plural: cauliflower florets, parent: cauliflower, nutrientRef: ciqual:20016, gramsPerCup: 107, gramsPerPiece: 13 }
cauliflower-rice: { synonyms: [riced cauliflower], substitutes: [cauliflower], nutrientRef: ciqual:20016, gramsPerCup: 107 }
romanesco: { synonyms: [romanesco broccoli], substitutes: [cauliflower], nutrientRef: ciqual:20280, gramsPerCup: 100, gramsPerUnit: { head: 500 }, refusePercent: 40 }
celery: { synonyms: [celery rib, rib celery, ribs celery, celery stick, celery heart], allergens: [celery], nutrientRef: ciqual:20023, gramsPerCup: 101, gramsPerUnit: { stalk: 40 }, refusePercent: 11 }
celery-root: { plural: celery roots, synonyms: [celeriac], allergens: [celery], nutrientRef: ciqual:20055, gramsPerCup: 156, gramsPerPiece: 581, refusePercent: 14 }
chayote: { plural: chayotes, synonyms: [choko, mirliton], nutrientRef: ciqual:13128, gramsPerCup: 132, gramsPerPiece: 205, refusePercent: 1 }
collard-greens: { synonyms: [collards, spring greens], substitutes: [kale], nutrientRef: usda:11161, gramsPerCup: 36, gramsPerUnit: { bunch: 250 }, refusePercent: 43 }
corn: { synonyms: [sweetcorn, sweet corn], nutrientRef: usda:11167, gramsPerCup: 145, gramsPerUnit: { ear: 102 } }
corn-on-the-cob: { synonyms: [corn cob, corn on the cobs, corncob, sweetcorn cob], parent: corn, nutrientRef: usda:11167, gramsPerCup: 145, gramsPerPiece: 185, gramsPerUnit: { ear: 102 }, refusePercent: 45 }
corn-kernels: { synonyms: [sweetcorn kernels, sweet corn kernels], parent: corn, substitutes: [frozen-corn, canned-corn], nutrientRef: usda:11167, gramsPerCup: 145 }
cucumber: { plural: cucumbers, synonyms: [Kirby cucumber, pickling cucumber], nutrientRef: ciqual:20019, gramsPerCup: 120, gramsPerPiece: 289, gramsPerUnit: { slice: 7 }, refusePercent: 3 }
english-cucumber: { name: English cucumber, plural: English cucumbers, synonyms: [hothouse cucumber, continental cucumber, telegraph cucumber], parent: cucumber, substitutes: [persian-cucumber], nutrientRef: ciqual:20019, gramsPerCup: 120, gramsPerPiece: 340, refusePercent: 3 }
persian-cucumber: { name: Persian cucumber, plural: Persian cucumbers, synonyms: [Lebanese cucumber, mini cucumber], parent: cucumber, substitutes: [english-cucumber], nutrientRef: ciqual:20019, gramsPerCup: 120, gramsPerPiece: 88, refusePercent: 3 }
daikon: { synonyms: [mooli, daikon radish, white radish], nutrientRef: usda:11430, gramsPerCup: 116, gramsPerPiece: 428, refusePercent: 21 }
eggplant: { plural: eggplants, synonyms: [aubergine, brinjal, globe eggplant, Italian eggplant], nutrientRef: ciqual:20053, gramsPerCup: 82, gramsPerPiece: 482, refusePercent: 5 }
japanese-eggplant: { name: Japanese eggplant, plural: Japanese eggplants, synonyms: [Chinese eggplant, Lebanese eggplant, Asian eggplant], parent: eggplant, nutrientRef: ciqual:20053, gramsPerCup: 82, gramsPerPiece: 179, refusePercent: 5 }
endive: { plural: endives, synonyms: [Belgian endive, chicory, witlof], nutrientRef: ciqual:20026, gramsPerCup: 90, gramsPerPiece: 112, gramsPerUnit: { head: 100 }, refusePercent: 11 }
escarole: { nutrientRef: ciqual:20090, gramsPerCup: 50, gramsPerUnit: { head: 513 }, refusePercent: 14 }
frisee: { name: frisée, synonyms: [curly endive], nutrientRef: ciqual:20012, gramsPerCup: 50, refusePercent: 14 }
fennel: { synonyms: [fennel bulb, Florence fennel], nutrientRef: ciqual:20028, gramsPerCup: 87, gramsPerPiece: 325, gramsPerUnit: { head: 234 }, refusePercent: 28 }
garlic: { synonyms: [garlic clove, clove garlic, cloves garlic, garlic bulb], substitutes: [garlic-paste], nutrientRef: ciqual:11000, gramsPerCup: 136, gramsPerUnit: { clove: 3, head: 40 }, refusePercent: 13 }
ginger: { synonyms: [fresh ginger, ginger root, root ginger, gingerroot], substitutes: [ginger-paste], nutrientRef: ciqual:11074, gramsPerCup: 96, gramsPerUnit: { slice: 2 }, refusePercent: 7 }
galangal: { substitutes: [ginger], nutrientRef: ciqual:11074, gramsPerCup: 96, refusePercent: 7 } # nearest food
horseradish-root: { synonyms: [fresh horseradish] }
fresh-turmeric: { synonyms: [turmeric root] }
green-bean: { plural: green beans, synonyms: [French bean, string bean, haricots verts, fine bean, snap bean], nutrientRef: ciqual:20061, gramsPerCup: 100, gramsPerPiece: 5.3, refusePercent: 5 }
runner-bean: { plural: runner beans, synonyms: [flat bean, romano bean], substitutes: [green-bean], nutrientRef: ciqual:20269, gramsPerCup: 100, refusePercent: 12 }
wax-bean: { plural: wax beans, synonyms: [yellow bean], substitutes: [green-bean] }
fava-bean: { plural: fava beans, synonyms: [broad bean], nutrientRef: ciqual:20517, gramsPerCup: 150 }
jerusalem-artichoke: { name: Jerusalem artichoke, plural: Jerusalem artichokes, synonyms: [sunchoke], nutrientRef: ciqual:20196, gramsPerCup: 150, refusePercent: 5 }
jicama: { synonyms: [yam bean], nutrientRef: usda:11603, gramsPerCup: 120, gramsPerPiece: 716, refusePercent: 8 }
kale: { synonyms: [curly kale, baby kale], nutrientRef: ciqual:20218, gramsPerCup: 25, gramsPerUnit: { bunch: 200, leaf: 20 }, refusePercent: 28 }
lacinato-kale: { synonyms: [cavolo nero, Tuscan kale, dinosaur kale], parent: kale, nutrientRef: ciqual:20346, gramsPerCup: 25, gramsPerUnit: { bunch: 180 }, refusePercent: 28 }
kohlrabi: { nutrientRef: ciqual:20065, gramsPerCup: 135, gramsPerPiece: 435, refusePercent: 54 }
leek: { plural: leeks, nutrientRef: ciqual:20039, gramsPerCup: 89, gramsPerPiece: 202, refusePercent: 56 }
lemongrass: { synonyms: [lemon grass], nutrientRef: ciqual:11080, gramsPerCup: 67, gramsPerPiece: 23, gramsPerUnit: { stalk: 15 }, refusePercent: 35 } # nearest food
lettuce: { synonyms: [green leaf lettuce, red leaf lettuce, leaf lettuce], nutrientRef: ciqual:20031, gramsPerCup: 36, gramsPerUnit: { head: 360, leaf: 15 }, refusePercent: 36 }
romaine-lettuce: { synonyms: [romaine, cos lettuce, cos, romaine heart, little gem, little gem lettuce, gem lettuce], parent: lettuce, substitutes: [iceberg-lettuce, butter-lettuce], nutrientRef: ciqual:20171, gramsPerCup: 47, gramsPerUnit: { head: 400, leaf: 20 }, refusePercent: 6 }
iceberg-lettuce: { synonyms: [iceberg], parent: lettuce, substitutes: [romaine-lettuce, butter-lettuce], nutrientRef: ciqual:20200, gramsPerCup: 57, gramsPerUnit: { head: 539, leaf: 15 }, refusePercent: 5 }
butter-lettuce: { synonyms: [Bibb lettuce, Boston lettuce, butterhead lettuce], parent: lettuce, substitutes: [romaine-lettuce, iceberg-lettuce], nutrientRef: usda:11250, gramsPerCup: 55, gramsPerUnit: { head: 163, leaf: 8 }, refusePercent: 26 }
mixed-greens: { synonyms: [salad greens, salad leaves, mesclun, spring mix, mixed salad greens, mixed salad leaves, mixed leaves, green salad], substitutes: [arugula, lettuce, baby-spinach], nutrientRef: ciqual:20272, gramsPerCup: 30 }
microgreens: { synonyms: [micro herbs] }
mushroom: { plural: mushrooms, nutrientRef: ciqual:20056, gramsPerCup: 70, gramsPerPiece: 18.6, refusePercent: 3 }
button-mushroom: { plural: button mushrooms, synonyms: [white mushroom, white button mushroom, closed cup mushroom], parent: mushroom, substitutes: [cremini-mushroom], nutrientRef: ciqual:20056, gramsPerCup: 70, gramsPerPiece: 18.6, refusePercent: 3 }
cremini-mushroom: { plural: cremini mushrooms, synonyms: [cremini, crimini mushroom, chestnut mushroom, baby bella mushroom, Swiss brown mushroom, brown mushroom], parent: mushroom, substitutes: [button-mushroom], nutrientRef: usda:11266, gramsPerCup: 72, gramsPerPiece: 21, refusePercent: 3 }
portobello-mushroom: { plural: portobello mushrooms, synonyms: [portobello, portabella mushroom, field mushroom, flat mushroom, portobello mushroom cap], parent: mushroom, nutrientRef: usda:11265, gramsPerCup: 86, gramsPerPiece: 87, refusePercent: 3 }
shiitake-mushroom: { plural: shiitake mushrooms, synonyms: [shiitake], parent: mushroom, substitutes: [cremini-mushroom], nutrientRef: usda:11238, gramsPerCup: 70, gramsPerPiece: 22, refusePercent: 15 }
oyster-mushroom: { plural: oyster mushrooms, parent: mushroom, nutrientRef: ciqual:20114, gramsPerCup: 86, gramsPerPiece: 16.9, refusePercent: 11 }
king-oyster-mushroom: { plural: king oyster mushrooms, synonyms: [king trumpet mushroom], parent: mushroom, nutrientRef: ciqual:20114, gramsPerCup: 86, gramsPerPiece: 101, refusePercent: 11 }
chanterelle: { plural: chanterelles, synonyms: [chanterelle mushroom, girolle], parent: mushroom, nutrientRef: ciqual:20103, gramsPerCup: 54 }
porcini-mushroom: { plural: porcini mushrooms, synonyms: [porcini, cep], parent: mushroom, nutrientRef: ciqual:20160, gramsPerCup: 70 }
enoki-mushroom: { plural: enoki mushrooms, synonyms: [enoki], parent: mushroom }
maitake-mushroom: { plural: maitake mushrooms, synonyms: [maitake, hen of the woods], parent: mushroom }
morel: { plural: morels, synonyms: [morel mushroom], parent: mushroom }
wild-mushroom: { plural: wild mushrooms, synonyms: [mixed mushrooms], parent: mushroom }
mustard-greens: { allergens: [mustard], nutrientRef: usda:11270, gramsPerCup: 56, refusePercent: 7 }
okra: { synonyms: [bhindi, okra pod], nutrientRef: ciqual:58100, gramsPerCup: 100, gramsPerPiece: 14, refusePercent: 14 }
onion: { plural: onions, substitutes: [shallot], nutrientRef: ciqual:20034, gramsPerCup: 160, gramsPerPiece: 122, gramsPerUnit: { slice: 14 }, refusePercent: 10 }
yellow-onion: { plural: yellow onions, synonyms: [brown onion, Spanish onion], parent: onion, substitutes: [white-onion, sweet-onion, red-onion], nutrientRef: ciqual:20239, gramsPerCup: 160, gramsPerPiece: 122, gramsPerUnit: { slice: 14 }, refusePercent: 10 }
red-onion: { plural: red onions, synonyms: [purple onion], parent: onion, substitutes: [yellow-onion, white-onion, shallot], nutrientRef: ciqual:20238, gramsPerCup: 160, gramsPerPiece: 122, gramsPerUnit: { slice: 14 }, refusePercent: 10 }
white-onion: { plural: white onions, parent: onion, substitutes: [yellow-onion, red-onion], nutrientRef: ciqual:20034, gramsPerCup: 160, gramsPerPiece: 122, gramsPerUnit: { slice: 14 }, refusePercent: 10 }
sweet-onion: { plural: sweet onions, synonyms: [Vidalia onion], parent: onion, substitutes: [yellow-onion], nutrientRef: usda:11294, gramsPerCup: 160, gramsPerPiece: 357, refusePercent: 16 }
pearl-onion: { plural: pearl onions, synonyms: [baby onion, pickling onion, button onion], nutrientRef: ciqual:20034, gramsPerCup: 160, gramsPerPiece: 8.9, refusePercent: 10 }
scallion: { plural: scallions, synonyms: [green onion, spring onion, salad onion, scallion greens], substitutes: [chives], nutrientRef: usda:11291, gramsPerCup: 100, gramsPerPiece: 15.6, gramsPerUnit: { bunch: 100, stalk: 15 }, refusePercent: 4 }
shallot: { plural: shallots, synonyms: [eschalot, banana shallot, French shallot], substitutes: [red-onion, yellow-onion], nutrientRef: ciqual:20097, gramsPerCup: 160, gramsPerPiece: 40, refusePercent: 12 }
ramp: { plural: ramps, synonyms: [wild garlic, wild leek] }
parsnip: { plural: parsnips, substitutes: [carrot], nutrientRef: ciqual:20181, gramsPerCup: 133, gramsPerPiece: 129, refusePercent: 15 }
pea: { plural: peas, synonyms: [green pea, garden pea, English pea, petits pois, sweet pea], nutrientRef: ciqual:20072, gramsPerCup: 145 }
snow-pea: { plural: snow peas, synonyms: [mangetout, mange tout], substitutes: [sugar-snap-pea], nutrientRef: ciqual:20173, gramsPerCup: 98, gramsPerPiece: 3.2, refusePercent: 6 }
sugar-snap-pea: { plural: sugar snap peas, synonyms: [snap pea, sugar snap, sugarsnap pea], substitutes: [snow-pea], nutrientRef: usda:11300, gramsPerCup: 98, gramsPerPiece: 4.3, refusePercent: 6 }
pea-shoot: { plural: pea shoots }
plantain: { plural: plantains, nutrientRef: usda:09277, gramsPerCup: 148, gramsPerPiece: 275, refusePercent: 35 }
green-plantain: { plural: green plantains, synonyms: [unripe plantain], parent: plantain, nutrientRef: usda:09277, gramsPerCup: 148, gramsPerPiece: 275, refusePercent: 35 }
potato: { plural: potatoes, synonyms: [spud, white potato], nutrientRef: ciqual:4008, gramsPerCup: 150, gramsPerPiece: 213 }
russet-potato: { plural: russet potatoes, synonyms: [russet, baking potato, floury potato, Idaho potato, Maris Piper potato, King Edward potato, jacket potato, starchy potato], parent: potato, substitutes: [yukon-gold-potato], nutrientRef: usda:11353, gramsPerCup: 150, gramsPerPiece: 250 }
yukon-gold-potato: { name: Yukon Gold potato, plural: Yukon Gold potatoes, synonyms: [Yukon Gold, yellow potato, gold potato, Dutch cream potato], parent: potato, substitutes: [red-potato, russet-potato], nutrientRef: usda:11352, gramsPerCup: 150, gramsPerPiece: 170 }
red-potato: { plural: red potatoes, synonyms: [Desiree potato, red-skinned potato, waxy potato], parent: potato, substitutes: [yukon-gold-potato], nutrientRef: usda:11355, gramsPerCup: 150, gramsPerPiece: 170 }
baby-potato: { plural: baby potatoes, synonyms: [new potato, salad potato, chat potato, baby new potato, Jersey Royal, Charlotte potato, baby red potato], parent: potato, substitutes: [fingerling-potato], nutrientRef: ciqual:4023, gramsPerCup: 150, gramsPerPiece: 40 }
fingerling-potato: { plural: fingerling potatoes, synonyms: [fingerling, kipfler potato], parent: potato, substitutes: [baby-potato], nutrientRef: ciqual:4023, gramsPerCup: 150, gramsPerPiece: 45 }
mashed-potatoes: { synonyms: [mash], allergens: [milk], strictestDiet: vegetarian, nutrientRef: ciqual:4047, gramsPerCup: 210 }
sweet-potato: { plural: sweet potatoes, synonyms: [kumara], nutrientRef: ciqual:4101, gramsPerCup: 133, gramsPerPiece: 225 }
yam: { plural: yams, nutrientRef: ciqual:53502, gramsPerCup: 150, refusePercent: 14 }
cassava: { synonyms: [yuca, manioc], nutrientRef: ciqual:54031, gramsPerCup: 206, gramsPerPiece: 486, refusePercent: 16 }
taro: { synonyms: [taro root], nutrientRef: ciqual:53200, gramsPerCup: 104, refusePercent: 14 }
pumpkin: { plural: pumpkins, synonyms: [sugar pumpkin, pie pumpkin], substitutes: [butternut-squash, kabocha-squash], nutrientRef: ciqual:20044, gramsPerCup: 116, gramsPerPiece: 1714, refusePercent: 30 }
radicchio: { nutrientRef: usda:11952, gramsPerCup: 40, gramsPerUnit: { head: 250 }, refusePercent: 9 }
radish: { plural: radishes, synonyms: [red radish], nutrientRef: ciqual:20045, gramsPerCup: 116, gramsPerPiece: 13.3, gramsPerUnit: { bunch: 170 }, refusePercent: 10 }
rhubarb: { nutrientRef: ciqual:13047, gramsPerCup: 122, gramsPerPiece: 54, gramsPerUnit: { stalk: 51 }, refusePercent: 5 }
rutabaga: { plural: rutabagas, synonyms: [swede], substitutes: [turnip], nutrientRef: ciqual:20201, gramsPerCup: 140, gramsPerPiece: 454, refusePercent: 15 }
turnip: { plural: turnips, synonyms: [white turnip], substitutes: [rutabaga], nutrientRef: ciqual:20064, gramsPerCup: 130, gramsPerPiece: 151, refusePercent: 19 }
turnip-greens: {}
spinach: { synonyms: [English spinach, leaf spinach], nutrientRef: ciqual:20059, gramsPerCup: 30, gramsPerUnit: { bunch: 340 } }
baby-spinach: { synonyms: [baby leaf spinach], parent: spinach, nutrientRef: ciqual:20270, gramsPerCup: 30 }
swiss-chard: { name: Swiss chard, synonyms: [chard, silverbeet, rainbow chard], substitutes: [spinach], nutrientRef: usda:11147, gramsPerCup: 36, gramsPerUnit: { bunch: 300, leaf: 48 }, refusePercent: 8 }
winter-squash: { synonyms: [squash], nutrientRef: usda:11643, gramsPerCup: 116, refusePercent: 29 }
butternut-squash: { synonyms: [butternut, butternut pumpkin], parent: winter-squash, substitutes: [pumpkin, kabocha-squash], nutrientRef: ciqual:20138, gramsPerCup: 140, gramsPerPiece: 1071, refusePercent: 16 }
acorn-squash: { parent: winter-squash, nutrientRef: usda:11643, gramsPerCup: 140, gramsPerPiece: 567, refusePercent: 24 }
delicata-squash: { parent: winter-squash, nutrientRef: usda:11643, gramsPerCup: 116, gramsPerPiece: 447, refusePercent: 15 }
kabocha-squash: { synonyms: [kabocha, Japanese pumpkin, Kent pumpkin], parent: winter-squash, substitutes: [butternut-squash], nutrientRef: usda:11643, gramsPerCup: 116, gramsPerPiece: 1176, refusePercent: 15 }
spaghetti-squash: { nutrientRef: ciqual:20145, gramsPerCup: 101, gramsPerPiece: 1127, refusePercent: 29 }
yellow-squash: { synonyms: [summer squash, crookneck squash, yellow summer squash, pattypan squash], substitutes: [zucchini], nutrientRef: usda:11641, gramsPerCup: 113, gramsPerPiece: 206, refusePercent: 5 }
zucchini: { synonyms: [courgette, baby marrow], substitutes: [yellow-squash], nutrientRef: ciqual:20020, gramsPerCup: 124, gramsPerPiece: 206, refusePercent: 5 }
zucchini-blossom: { plural: zucchini blossoms, synonyms: [courgette flower, squash blossom, zucchini flower] }
tomatillo: { plural: tomatillos, nutrientRef: usda:11954, gramsPerCup: 132, gramsPerPiece: 34 }
tomato: { plural: tomatoes, synonyms: [vine tomato, truss tomato, heirloom tomato, vine-ripened tomato, red tomato], nutrientRef: ciqual:20385, gramsPerCup: 180, gramsPerPiece: 127, gramsPerUnit: { slice: 20 }, refusePercent: 3 }
roma-tomato: { name: Roma tomato, plural: Roma tomatoes, synonyms: [plum tomato, Italian plum tomato, Roma plum tomato], parent: tomato, substitutes: [beefsteak-tomato], nutrientRef: ciqual:20385, gramsPerCup: 180, gramsPerPiece: 64, gramsPerUnit: { slice: 12 }, refusePercent: 3 }
cherry-tomato: { plural: cherry tomatoes, parent: tomato, substitutes: [grape-tomato], nutrientRef: ciqual:20172, gramsPerCup: 149, gramsPerPiece: 17 }
grape-tomato: { plural: grape tomatoes, synonyms: [baby plum tomato], parent: tomato, substitutes: [cherry-tomato], nutrientRef: ciqual:20172, gramsPerCup: 149, gramsPerPiece: 8 }
beefsteak-tomato: { plural: beefsteak tomatoes, synonyms: [beef tomato], parent: tomato, nutrientRef: ciqual:20192, gramsPerCup: 180, gramsPerPiece: 258, gramsPerUnit: { slice: 27 }, refusePercent: 3 }
green-tomato: { plural: green tomatoes, nutrientRef: ciqual:20119, gramsPerCup: 180, gramsPerPiece: 135, gramsPerUnit: { slice: 20 }, refusePercent: 9 }
watercress: { synonyms: [cress], substitutes: [arugula], nutrientRef: ciqual:20022, gramsPerCup: 34, gramsPerUnit: { bunch: 100 }, refusePercent: 8 }
sorrel: {}
samphire: { synonyms: [sea beans] }
dandelion-greens: {}

# Fresh herbs
basil: { synonyms: [fresh basil, sweet basil], substitutes: [thai-basil], nutrientRef: ciqual:11033, gramsPerCup: 24, gramsPerUnit: { leaf: 0.5, sprig: 2.5, bunch: 40 } }
thai-basil: { name: Thai basil, synonyms: [holy basil], substitutes: [basil], nutrientRef: ciqual:11033, gramsPerCup: 24, gramsPerUnit: { leaf: 0.5, sprig: 2.5, bunch: 40 } }
chervil: { nutrientRef: ciqual:11002, gramsPerCup: 50 }
chives: { synonyms: [fresh chives], substitutes: [scallion], nutrientRef: ciqual:11003, gramsPerCup: 48, gramsPerUnit: { bunch: 25 } }
garlic-chives: { synonyms: [Chinese chives], substitutes: [chives, scallion], nutrientRef: ciqual:11003, gramsPerCup: 48 }
cilantro: { synonyms: [coriander, fresh coriander, coriander leaf, fresh cilantro], substitutes: [parsley], nutrientRef: ciqual:11094, gramsPerCup: 40, gramsPerUnit: { sprig: 2, bunch: 60 } }
dill: { synonyms: [fresh dill, dill weed], substitutes: [dried-dill], nutrientRef: ciqual:11093, gramsPerCup: 48, gramsPerUnit: { sprig: 1, bunch: 30 } }
mint: { synonyms: [fresh mint, spearmint, peppermint], nutrientRef: ciqual:11027, gramsPerCup: 45, gramsPerUnit: { leaf: 0.2, sprig: 2, bunch: 30 } }
parsley: { synonyms: [fresh parsley, flat-leaf parsley, flatleaf parsley, Italian parsley, curly parsley, Italian flat-leaf parsley, continental parsley], substitutes: [cilantro, chives], nutrientRef: ciqual:11014, gramsPerCup: 60, gramsPerUnit: { sprig: 1, bunch: 60 } }
rosemary: { synonyms: [fresh rosemary], substitutes: [dried-rosemary, thyme], nutrientRef: ciqual:11080, gramsPerCup: 27, gramsPerUnit: { sprig: 1.5 } } # nearest food
sage: { synonyms: [fresh sage], substitutes: [dried-sage], nutrientRef: ciqual:11069, gramsPerCup: 32, gramsPerUnit: { leaf: 0.5, sprig: 2 } }
tarragon: { synonyms: [fresh tarragon, French tarragon], substitutes: [dried-tarragon], nutrientRef: ciqual:11080, gramsPerCup: 40, gramsPerUnit: { sprig: 1 } } # nearest food
thyme: { synonyms: [fresh thyme, lemon thyme], substitutes: [dried-thyme], nutrientRef: ciqual:11080, gramsPerCup: 38, gramsPerUnit: { sprig: 0.5 } } # nearest food
fresh-oregano: { synonyms: [oregano leaves, oregano sprig, chopped oregano], substitutes: [dried-oregano], nutrientRef: ciqual:11080, gramsPerCup: 45, gramsPerUnit: { sprig: 1 } } # nearest food
fresh-marjoram: { substitutes: [dried-marjoram, fresh-oregano], nutrientRef: ciqual:11080, gramsPerCup: 45 } # nearest food
fresh-herbs: { synonyms: [herbs, mixed fresh herbs, fresh mixed herbs, soft herbs], substitutes: [parsley, cilantro, basil, dill, chives], nutrientRef: ciqual:11080, gramsPerCup: 50 }
curry-leaf: { plural: curry leaves, nutrientRef: ciqual:11080, gramsPerCup: 20, gramsPerPiece: 0.1, gramsPerUnit: { leaf: 0.1, sprig: 1.5 } } # nearest food
makrut-lime-leaf: { plural: makrut lime leaves, synonyms: [lime leaf, kaffir lime leaf], nutrientRef: ciqual:11080, gramsPerPiece: 0.5, gramsPerUnit: { leaf: 0.5 } } # nearest food
shiso: { synonyms: [perilla] }

# Fruit
apple: { plural: apples, synonyms: [eating apple, dessert apple, red apple], nutrientRef: ciqual:13039, gramsPerCup: 125, gramsPerPiece: 202, refusePercent: 10 }
granny-smith-apple: { name: Granny Smith apple, plural: Granny Smith apples, synonyms: [Granny Smith, green apple, tart apple], parent: apple, substitutes: [honeycrisp-apple, gala-apple, cooking-apple], nutrientRef: ciqual:13122, gramsPerCup: 125, gramsPerPiece: 186, refusePercent: 10 }
honeycrisp-apple: { name: Honeycrisp apple, plural: Honeycrisp apples, parent: apple, substitutes: [gala-apple, fuji-apple, granny-smith-apple], nutrientRef: ciqual:13039, gramsPerCup: 125, gramsPerPiece: 222, refusePercent: 10 }
gala-apple: { name: Gala apple, plural: Gala apples, parent: apple, substitutes: [honeycrisp-apple, fuji-apple], nutrientRef: usda:09503, gramsPerCup: 109, gramsPerPiece: 189, refusePercent: 9 }
fuji-apple: { name: Fuji apple, plural: Fuji apples, parent: apple, substitutes: [honeycrisp-apple, gala-apple], nutrientRef: usda:09504, gramsPerCup: 109, gramsPerPiece: 216, refusePercent: 11 }
golden-delicious-apple: { name: Golden Delicious apple, plural: Golden Delicious apples, parent: apple, substitutes: [gala-apple], nutrientRef: ciqual:13620, gramsPerCup: 125, gramsPerPiece: 188, refusePercent: 10 }
cooking-apple: { plural: cooking apples, synonyms: [Bramley apple], parent: apple, substitutes: [granny-smith-apple], nutrientRef: ciqual:13039, gramsPerCup: 125, gramsPerPiece: 278, refusePercent: 10 }
apricot: { plural: apricots, nutrientRef: ciqual:13000, gramsPerCup: 165, gramsPerPiece: 38, refusePercent: 7 }
avocado: { plural: avocados, synonyms: [Hass avocado], nutrientRef: ciqual:13004, gramsPerCup: 150, gramsPerPiece: 203, refusePercent: 26 }
banana: { plural: bananas, nutrientRef: ciqual:13005, gramsPerCup: 225, gramsPerPiece: 184, refusePercent: 36 }
berry: { plural: berries, nutrientRef: ciqual:13028, gramsPerCup: 145 } # nearest food
mixed-berries: { synonyms: [summer berries], parent: berry, substitutes: [blueberry, raspberry, strawberry, blackberry], nutrientRef: ciqual:13028, gramsPerCup: 145 } # nearest food
blackberry: { plural: blackberries, parent: berry, substitutes: [raspberry, blueberry], nutrientRef: ciqual:13029, gramsPerCup: 144, gramsPerPiece: 5.2, refusePercent: 4 }
blueberry: { plural: blueberries, parent: berry, substitutes: [raspberry, blackberry], nutrientRef: ciqual:13028, gramsPerCup: 148, gramsPerPiece: 1.4 }
raspberry: { plural: raspberries, parent: berry, substitutes: [blackberry, strawberry], nutrientRef: ciqual:13015, gramsPerCup: 123, gramsPerPiece: 2.1, refusePercent: 4 }
strawberry: { plural: strawberries, parent: berry, substitutes: [raspberry], nutrientRef: ciqual:13014, gramsPerCup: 166, gramsPerPiece: 12.8, refusePercent: 6 }
cranberry: { plural: cranberries, nutrientRef: usda:09078, gramsPerCup: 110, refusePercent: 2 }
gooseberry: { plural: gooseberries }
black-currant: { plural: black currants, synonyms: [blackcurrant], nutrientRef: ciqual:13007, gramsPerCup: 112, refusePercent: 2 }
red-currant: { plural: red currants, synonyms: [redcurrant], nutrientRef: ciqual:13019, gramsPerCup: 112, refusePercent: 2 }
cherry: { plural: cherries, synonyms: [sweet cherry, Bing cherry], nutrientRef: ciqual:13008, gramsPerCup: 154, gramsPerPiece: 8.7, refusePercent: 8 }
sour-cherry: { plural: sour cherries, synonyms: [tart cherry, morello cherry], parent: cherry }
clementine: { plural: clementines, synonyms: [mandarin, mandarin orange, tangerine, satsuma], substitutes: [orange], nutrientRef: ciqual:13024, gramsPerCup: 195, gramsPerPiece: 100, refusePercent: 26 }
coconut: { plural: coconuts, nutrientRef: ciqual:15006, gramsPerCup: 80, gramsPerPiece: 763, refusePercent: 48 }
fig: { plural: figs, nutrientRef: ciqual:13012, gramsPerCup: 150, gramsPerPiece: 51, refusePercent: 1 }
grape: { plural: grapes, synonyms: [red grape, green grape, black grape, white grape], nutrientRef: ciqual:13395, gramsPerCup: 151, gramsPerPiece: 5.2, refusePercent: 4 }
grapefruit: { plural: grapefruits, synonyms: [pink grapefruit, ruby grapefruit], nutrientRef: ciqual:13040, gramsPerCup: 230, gramsPerPiece: 482, refusePercent: 49 }
guava: { plural: guavas, nutrientRef: ciqual:13083, gramsPerCup: 165, gramsPerPiece: 71, refusePercent: 22 }
kiwi: { plural: kiwis, synonyms: [kiwifruit, kiwi fruit], nutrientRef: ciqual:13021, gramsPerCup: 180, gramsPerPiece: 91, refusePercent: 24 }
kumquat: { plural: kumquats }
lemon: { plural: lemons, synonyms: [Meyer lemon], substitutes: [lime], nutrientRef: ciqual:13009, gramsPerCup: 212, gramsPerPiece: 109, gramsPerUnit: { slice: 7 }, refusePercent: 47 }
lemon-juice: { synonyms: [juice of lemon], parent: lemon, substitutes: [lime-juice], isLiquid: true, nutrientRef: ciqual:2007, gramsPerCup: 244 }
lemon-zest: { synonyms: [lemon peel, lemon rind, zest of lemon], parent: lemon, substitutes: [lime-zest, orange-zest], nutrientRef: usda:09156, gramsPerCup: 96 }
lime: { plural: limes, synonyms: [Key lime], substitutes: [lemon], nutrientRef: ciqual:13067, gramsPerPiece: 67, gramsPerUnit: { slice: 6 }, refusePercent: 16 }
lime-juice: { synonyms: [juice of lime], parent: lime, substitutes: [lemon-juice], isLiquid: true, nutrientRef: ciqual:2030, gramsPerCup: 242 }
lime-zest: { synonyms: [lime peel, lime rind, zest of lime], parent: lime, substitutes: [lemon-zest], nutrientRef: usda:09156, gramsPerCup: 96 } # nearest food
orange: { plural: oranges, synonyms: [navel orange], substitutes: [clementine], nutrientRef: ciqual:13034, gramsPerCup: 180, gramsPerPiece: 179, gramsPerUnit: { slice: 15 }, refusePercent: 27 }
blood-orange: { plural: blood oranges, parent: orange, nutrientRef: ciqual:13034, gramsPerCup: 180, gramsPerPiece: 164, refusePercent: 27 }
orange-juice: { synonyms: [juice of orange, OJ], parent: orange, isLiquid: true, nutrientRef: ciqual:2013, gramsPerCup: 248 }
orange-zest: { synonyms: [orange peel, orange rind, zest of orange], parent: orange, substitutes: [lemon-zest], nutrientRef: usda:09156, gramsPerCup: 96 } # nearest food
lychee: { plural: lychees, synonyms: [litchi], nutrientRef: ciqual:13023, gramsPerCup: 190, gramsPerPiece: 16.7, refusePercent: 40 }
mango: { plural: mangoes, nutrientRef: ciqual:13025, gramsPerCup: 165, gramsPerPiece: 324, refusePercent: 29 }
melon: { plural: melons, nutrientRef: ciqual:13026, gramsPerCup: 156, gramsPerPiece: 1082, refusePercent: 49 }
cantaloupe: { plural: cantaloupes, synonyms: [rockmelon, cantaloupe melon], parent: melon, nutrientRef: ciqual:13026, gramsPerCup: 156, gramsPerPiece: 1082, refusePercent: 49 }
honeydew-melon: { plural: honeydew melons, synonyms: [honeydew], parent: melon, nutrientRef: ciqual:13742, gramsPerCup: 170, gramsPerPiece: 2174, refusePercent: 54 }
watermelon: { plural: watermelons, nutrientRef: ciqual:13036, gramsPerCup: 152, refusePercent: 48 }
nectarine: { plural: nectarines, substitutes: [peach], nutrientRef: ciqual:13399, gramsPerCup: 143, gramsPerPiece: 156, refusePercent: 9 }
papaya: { plural: papayas, synonyms: [pawpaw], nutrientRef: ciqual:13035, gramsPerCup: 145, gramsPerPiece: 484, refusePercent: 38 }
passion-fruit: { plural: passion fruits, synonyms: [passionfruit], nutrientRef: ciqual:13016, gramsPerCup: 236, gramsPerPiece: 35, refusePercent: 48 }
peach: { plural: peaches, substitutes: [nectarine], nutrientRef: ciqual:13043, gramsPerCup: 154, gramsPerPiece: 156, refusePercent: 4 }
pear: { plural: pears, synonyms: [Bosc pear, Bartlett pear, Anjou pear, Conference pear], substitutes: [apple], nutrientRef: ciqual:13037, gramsPerCup: 140, gramsPerPiece: 198, refusePercent: 10 }
asian-pear: { name: Asian pear, plural: Asian pears, synonyms: [nashi, nashi pear], substitutes: [pear], nutrientRef: usda:09340, gramsPerCup: 150, gramsPerPiece: 220, refusePercent: 9 }
persimmon: { plural: persimmons, synonyms: [sharon fruit], nutrientRef: ciqual:13066, gramsPerPiece: 200, refusePercent: 16 }
pineapple: { plural: pineapples, nutrientRef: ciqual:13002, gramsPerCup: 165, gramsPerPiece: 1775, gramsPerUnit: { slice: 84 }, refusePercent: 49 }
plum: { plural: plums, nutrientRef: ciqual:13100, gramsPerCup: 165, gramsPerPiece: 70, refusePercent: 6 }
pomegranate: { plural: pomegranates, nutrientRef: ciqual:13018, gramsPerCup: 174, gramsPerPiece: 357, refusePercent: 44 }
pomegranate-seeds: { synonyms: [pomegranate arils], parent: pomegranate, nutrientRef: ciqual:13018, gramsPerCup: 174 }
quince: { plural: quinces, nutrientRef: ciqual:13010, gramsPerPiece: 151, refusePercent: 39 }
star-fruit: { plural: star fruits, synonyms: [carambola] }
dragon-fruit: { plural: dragon fruits, synonyms: [pitaya] }

# Plant proteins
tofu: { synonyms: [bean curd], allergens: [soy], nutrientRef: ciqual:20904, gramsPerCup: 250 }
firm-tofu: { parent: tofu, substitutes: [extra-firm-tofu], allergens: [soy], nutrientRef: ciqual:20904, gramsPerCup: 250 }
extra-firm-tofu: { name: extra-firm tofu, synonyms: [super-firm tofu], parent: tofu, substitutes: [firm-tofu], allergens: [soy], nutrientRef: ciqual:20904, gramsPerCup: 250 }
smoked-tofu: { parent: tofu, substitutes: [extra-firm-tofu], allergens: [gluten, soy], nutrientRef: ciqual:20912, gramsPerCup: 250 }
silken-tofu: { synonyms: [soft tofu], allergens: [soy], nutrientRef: ciqual:20906, gramsPerCup: 250 }
tempeh: { allergens: [soy], nutrientRef: ciqual:20917, gramsPerCup: 166 }
seitan: { synonyms: [wheat meat], allergens: [gluten, soy], nutrientRef: ciqual:25598, gramsPerCup: 150 }
plant-based-ground: { name: plant-based ground, synonyms: [vegan mince, veggie mince, meatless crumbles, soy mince], allergens: [gluten, soy], nutrientRef: ciqual:20591, gramsPerCup: 110 } # nearest food
vegan-sausage: { plural: vegan sausages, synonyms: [plant-based sausage], allergens: [gluten, soy], nutrientRef: ciqual:20337, gramsPerPiece: 70 }
